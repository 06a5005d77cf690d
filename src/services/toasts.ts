import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { Outcome } from 'utils/outcome';

const SUCCESS_DURATION_MS = 4000;
const ERROR_DURATION_MS = 7000;

export const showToast = (
  message: string,
  type: 'success' | 'error' = 'success',
): void => {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
};

/** Shows the error of a failed `outcome`, or else `successMessage` if there is one. */
export const showOutcome = (
  outcome: Outcome<unknown>,
  successMessage?: string,
): void => {
  if (!outcome.isOk) showToast(outcome.error, 'error');
  else if (successMessage) showToast(successMessage);
};
