import { createContext, use } from 'react';

import type { ButtonAction } from 'components/Button';
import type { InputBoxProps } from 'components/form/InputBox';
import type { IconName } from 'components/Icon';
import type { Outcome } from 'utils/outcome';

export interface SheetItem extends ButtonAction {
  caption?: string;
  icon: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
}

export interface SheetRequest {
  kind: 'sheet';
  title: string;
  /** False entries are left out. */
  items: (SheetItem | false)[];
}

export interface QuestionRequest {
  kind: 'question';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

export interface PromptRequest {
  kind: 'prompt';
  title: string;
  initialText: string;
  input: Pick<InputBoxProps, 'label' | 'unit' | 'inputMode'> & {
    hint?: string;
  };
  /** A failure is shown at the field, and the dialog stays open. */
  onSubmit: (text: string) => Outcome | Promise<Outcome>;
}

export type OverlayRequest = SheetRequest | QuestionRequest | PromptRequest;

export type ShowOverlay = (request: OverlayRequest) => void;

export const OverlayContext = createContext<ShowOverlay | undefined>(undefined);

export const useOverlay = (): ShowOverlay => {
  const showOverlay = use(OverlayContext);
  if (!showOverlay)
    throw new Error('useOverlay requires an OverlayHost ancestor');
  return showOverlay;
};
