import { useOverlay } from 'components/overlay/overlayContext';
import { MAX_NAME_LENGTH } from 'constants/limits';
import { formatRouteTitle } from 'formats/report/routeTitle';
import { showOutcome, showToast } from 'services/toasts';
import { storeNamedRoute } from 'store/actions/savedRouteActions';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import { SUCCESS, type Outcome } from 'utils/outcome';
import { truncateText } from 'utils/text';

const SAVED_MESSAGE = 'Route saved';

/** Returns a function that asks for a name and saves the current route under it. */
export const useRouteSaving = (): (() => void) => {
  const dispatch = useAppDispatch();
  const showOverlay = useOverlay();
  const route = useAppSelector((state) => state.route);
  const savedRoutes = useAppSelector((state) => state.savedRoutes);

  const submitName = async (name: string): Promise<Outcome> => {
    const existing = savedRoutes.find(
      (savedRoute) => savedRoute.name === name.trim(),
    );
    if (existing) {
      showOverlay({
        kind: 'question',
        title: `Replace ${existing.name}?`,
        message: 'A saved route already has this name.',
        confirmLabel: 'Replace',
        onConfirm: async () =>
          showOutcome(
            await dispatch(storeNamedRoute(name, route, existing.id)),
            SAVED_MESSAGE,
          ),
      });
      return SUCCESS;
    }
    const outcome = await dispatch(storeNamedRoute(name, route));
    if (outcome.isOk) showToast(SAVED_MESSAGE);
    return outcome;
  };

  return () =>
    showOverlay({
      kind: 'prompt',
      title: 'Save route',
      initialText: truncateText(
        formatRouteTitle(route.points),
        MAX_NAME_LENGTH,
      ),
      input: { label: 'Route name' },
      onSubmit: submitName,
    });
};
