import {
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import { RevealFieldContext } from 'components/ScrollBody';
import { SPACE } from 'theme/tokens';

export interface FieldStatus {
  error?: string;
  /** Each new value scrolls the field into view. */
  revealKey?: number;
}

interface Props extends FieldStatus {
  label: string;
  hint?: string;
  /** Inputs call `onFocus`, which keeps the field above the keyboard. */
  renderInputs: (onFocus: () => void) => ReactNode;
}

/** Puts a label above one or more inputs, and their error or hint below. */
const FieldFrame = ({
  label,
  hint,
  error,
  revealKey,
  renderInputs,
}: Props): ReactElement => {
  const [frame, setFrame] = useState<View | null>(null);
  const revealField = use(RevealFieldContext);

  useEffect(() => {
    if (revealKey !== undefined) revealField(frame);
  }, [frame, revealKey, revealField]);

  return (
    <View ref={setFrame} collapsable={false} style={styles.frame}>
      <AppText variant='label'>{label}</AppText>
      {renderInputs(() => revealField(frame))}
      {error !== undefined && (
        <AppText
          role='alert'
          aria-live='polite'
          variant='label'
          color='critical'
        >
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant='caption'>{hint}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
});

export default FieldFrame;
