import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Button from 'components/Button';
import ButtonGroup from 'components/ButtonGroup';
import Dialog from 'components/overlay/Dialog';
import type { QuestionRequest } from 'components/overlay/overlayContext';

interface Props {
  request: QuestionRequest;
  onClose: () => void;
}

const QuestionDialog = ({
  request: { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm },
  onClose,
}: Props): ReactElement => (
  <Dialog title={title}>
    <AppText color='secondary'>{message}</AppText>
    <ButtonGroup>
      <Button label={cancelLabel} variant='outlined' onPress={onClose} />
      <Button
        label={confirmLabel}
        variant='destructive'
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </ButtonGroup>
  </Dialog>
);

export default QuestionDialog;
