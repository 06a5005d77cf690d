import { showOutcome } from 'services/toasts';
import { undoImport } from 'store/actions/importActions';
import { importSummaryDismissed } from 'store/slices/transientSlice';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { Notice } from 'types/notice';
import { formatCount } from 'utils/text';

interface ImportSummaryModel {
  notice: Notice;
  undoLatestImport: () => void;
  dismissSummary: () => void;
}

export const useImportSummary = (): ImportSummaryModel | undefined => {
  const dispatch = useAppDispatch();
  const latestImport = useAppSelector(
    ({ transient }) => transient.latestImport,
  );
  if (!latestImport) return undefined;

  const { waypoints, routes, skippedCount } = latestImport;
  return {
    notice: {
      tone: 'good',
      title: `${waypoints.length} imported, ${skippedCount} skipped`,
      detail:
        routes.length > 0
          ? `${formatCount(routes.length, 'route')} added to Saved routes`
          : undefined,
    },
    undoLatestImport: async () =>
      showOutcome(await dispatch(undoImport(latestImport)), 'Import undone'),
    dismissSummary: () => dispatch(importSummaryDismissed()),
  };
};
