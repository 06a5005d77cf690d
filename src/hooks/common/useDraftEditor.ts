import { dequal } from 'dequal';
import { useState } from 'react';

import type { FieldStatus } from 'components/form/FieldFrame';
import type { FormValidation } from 'formats/forms/fieldErrors';
import { useDiscardGuard } from 'hooks/common/useDiscardGuard';
import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import type { Outcome } from 'utils/outcome';

interface Options<Draft, Fields, Saved> {
  initialDraft: Draft;
  /** Field names from top to bottom, to find the first one with an error. */
  fieldOrder: string[];
  validateDraft: (draft: Draft) => FormValidation<Fields>;
  saveFields: (fields: Fields) => Promise<Outcome<Saved>>;
  onSaved: (saved: Saved) => void;
}

export interface DraftEditor<Draft> {
  draft: Draft;
  isSaving: boolean;
  saveError?: string;
  patchDraft: (changes: Partial<Draft>) => void;
  transformDraft: (transform: (draft: Draft) => Draft) => void;
  getFieldStatus: (field: string) => FieldStatus;
  submitDraft: () => Promise<void>;
}

export const useDraftEditor = <Draft, Fields, Saved>({
  initialDraft,
  fieldOrder,
  validateDraft,
  saveFields,
  onSaved,
}: Options<Draft, Fields, Saved>): DraftEditor<Draft> => {
  const navigation = useStackNavigation();
  const { busyKey, runTask } = useExclusiveTask();
  const [draft, setDraft] = useState(initialDraft);
  const [saveError, setSaveError] = useState<string>();
  const [rejection, setRejection] = useState<{
    count: number;
    firstField?: string;
  }>();

  const { fields, errors } = validateDraft(draft);
  const hasEdits = fields
    ? !dequal(fields, validateDraft(initialDraft).fields)
    : !dequal(draft, initialDraft);
  const releaseGuard = useDiscardGuard(hasEdits);

  const submitDraft = async (): Promise<void> => {
    if (!navigation.isFocused()) return;
    if (!fields) {
      setRejection({
        count: (rejection?.count ?? 0) + 1,
        firstField: fieldOrder.find((field) => errors[field]),
      });
      return;
    }
    const outcome = await saveFields(fields);
    if (!outcome.isOk) {
      setSaveError(outcome.error);
      return;
    }
    releaseGuard();
    if (navigation.isFocused()) onSaved(outcome.value);
  };

  return {
    draft,
    isSaving: busyKey !== undefined,
    saveError,
    patchDraft: (changes) =>
      setDraft((current) => ({ ...current, ...changes })),
    transformDraft: setDraft,
    getFieldStatus: (field) => ({
      error: rejection && errors[field],
      revealKey: rejection?.firstField === field ? rejection.count : undefined,
    }),
    submitDraft: () => runTask('save', submitDraft),
  };
};
