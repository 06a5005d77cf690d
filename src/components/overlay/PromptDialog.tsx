import { useState, type ReactElement } from 'react';

import Button from 'components/Button';
import ButtonGroup from 'components/ButtonGroup';
import LabeledInput from 'components/form/LabeledInput';
import Dialog from 'components/overlay/Dialog';
import type { PromptRequest } from 'components/overlay/overlayContext';

interface Props {
  request: PromptRequest;
  onClose: () => void;
}

const PromptDialog = ({
  request: { title, initialText, input, onSubmit },
  onClose,
}: Props): ReactElement => {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  const handleSubmit = async (): Promise<void> => {
    if (isBusy) return;
    setIsBusy(true);
    const outcome = await onSubmit(text);
    setIsBusy(false);
    if (outcome.isOk) onClose();
    else setError(outcome.error);
  };

  return (
    <Dialog title={title}>
      <LabeledInput
        {...input}
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <ButtonGroup>
        <Button label='Cancel' variant='outlined' onPress={onClose} />
        <Button label='Save' isBusy={isBusy} onPress={handleSubmit} />
      </ButtonGroup>
    </Dialog>
  );
};

export default PromptDialog;
