import type { ReactElement } from 'react';

import FieldFrame, { type FieldStatus } from 'components/form/FieldFrame';
import InputBox, { type InputBoxProps } from 'components/form/InputBox';

interface Props extends InputBoxProps, FieldStatus {
  hint?: string;
}

const LabeledInput = ({
  hint,
  error,
  revealKey,
  ...inputProps
}: Props): ReactElement => (
  <FieldFrame
    label={inputProps.label}
    hint={hint}
    error={error}
    revealKey={revealKey}
    renderInputs={(onFocus) => (
      <InputBox
        {...inputProps}
        isInvalid={error !== undefined}
        onFocus={onFocus}
      />
    )}
  />
);

export default LabeledInput;
