import { useCallback, useState } from 'react';

import { useExclusiveTask } from 'hooks/common/useExclusiveTask';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { importSelection } from 'store/actions/importActions';
import { useAppDispatch } from 'store/typedHooks';
import type {
  ImportDocument,
  ImportedPoint,
  RouteCandidate,
} from 'types/importDocument';
import { toggleMember } from 'utils/collections';

export type SelectableItem = ImportedPoint | RouteCandidate;

interface ImportSelectionModel {
  selection: ReadonlySet<unknown>;
  pointCount: number;
  isImporting: boolean;
  error?: string;
  toggleItem: (item: SelectableItem) => void;
  selectAll: () => void;
  selectNone: () => void;
  importItems: () => void;
}

export const useImportSelection = (
  document: ImportDocument,
): ImportSelectionModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { busyKey, runTask } = useExclusiveTask();
  const validRoutes = document.routes.filter((route) => !route.error);
  const [error, setError] = useState<string>();
  const [selection, setSelection] = useState(
    () =>
      new Set<SelectableItem>([
        ...validRoutes,
        ...document.points.filter(
          ({ duplicateOf, airport }) => !duplicateOf && !airport,
        ),
      ]),
  );
  const routes = validRoutes.filter((route) => selection.has(route));

  const importItems = async (): Promise<void> => {
    if (!navigation.isFocused()) return;
    const points = document.points.filter((point) => selection.has(point));
    const outcome = await dispatch(importSelection(document, points, routes));
    if (!outcome.isOk) setError(outcome.error);
    else if (navigation.isFocused()) navigation.goBack();
  };

  return {
    selection,
    pointCount: selection.size - routes.length,
    isImporting: busyKey !== undefined,
    error,
    toggleItem: useCallback(
      (item) => setSelection((current) => toggleMember(current, item)),
      [],
    ),
    selectAll: () =>
      setSelection(new Set([...validRoutes, ...document.points])),
    selectNone: () => setSelection(new Set()),
    importItems: () => runTask('import', importItems),
  };
};
