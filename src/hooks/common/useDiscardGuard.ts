import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlay } from 'components/overlay/overlayContext';
import { useStackNavigation } from 'hooks/common/useStackNavigation';

/** Asks before the screen closes with edits. Call the returned function once they are applied. */
export const useDiscardGuard = (hasEdits: boolean): (() => void) => {
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isReleasedRef.current) {
      leaveScreen();
      return;
    }
    showOverlay({
      kind: 'question',
      title: 'Discard changes?',
      message: 'What you entered here will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: leaveScreen,
    });
  });

  return () => {
    isReleasedRef.current = true;
  };
};
