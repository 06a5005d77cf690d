import { useMemo } from 'react';

import { useOverlay, type SheetItem } from 'components/overlay/overlayContext';
import { getPointLabel } from 'flight/points';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import {
  changePointIndex,
  patchPoint,
  refreshSnapshots,
  removeAlternate,
  removePoint,
} from 'store/actions/planActions';
import { useAppDispatch } from 'store/typedHooks';
import type { PointSnapshot, RoutePoint, StopKind } from 'types/routePoint';

const STOP_CHOICES: ({ stop?: StopKind } & Pick<
  SheetItem,
  'label' | 'icon'
>)[] = [
  { stop: 'landing', label: 'Land here', icon: 'trending-down-outline' },
  { stop: 'refuel', label: 'Land and refuel', icon: 'water-outline' },
  {
    stop: undefined,
    label: 'Fly over without landing',
    icon: 'arrow-forward-outline',
  },
];

export interface PointActions {
  openPointMenu: (point: RoutePoint, index: number, isLast: boolean) => void;
  openAlternateMenu: (point: PointSnapshot) => void;
  removeRoutePoint: (point: RoutePoint) => void;
  updateSnapshot: (point: PointSnapshot) => void;
  reorderPoint: (fromIndex: number, toIndex: number) => void;
}

/** The returned object is stable, so memoised rows can take it as a prop. */
export const usePointActions = (): PointActions => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();

  return useMemo((): PointActions => {
    const showMenu = (
      point: PointSnapshot,
      items: (SheetItem | false)[],
    ): void =>
      showOverlay({
        kind: 'sheet',
        title: getPointLabel(point),
        items: [
          point.kind === 'airport' && {
            label: 'Airport details',
            icon: 'information-circle-outline',
            onPress: () =>
              navigation.navigate('AirportDetails', { ident: point.refId }),
          },
          ...items,
        ],
      });

    const listStopItems = (point: RoutePoint): SheetItem[] =>
      STOP_CHOICES.filter(({ stop }) => stop !== point.stop).map(
        ({ stop, label, icon }) => ({
          label,
          icon,
          onPress: () => dispatch(patchPoint(point.id, { stop })),
        }),
      );

    return {
      openPointMenu: (point, index, isLast) =>
        showMenu(point, [
          ...(index > 0 && !isLast ? listStopItems(point) : []),
          !isLast && {
            label: 'Insert point after',
            icon: 'add-outline',
            onPress: () =>
              navigation.navigate('PointPicker', { target: index + 1 }),
          },
          index > 0 && {
            label: 'Move up',
            icon: 'arrow-up-outline',
            onPress: () => dispatch(changePointIndex(index, index - 1)),
          },
          !isLast && {
            label: 'Move down',
            icon: 'arrow-down-outline',
            onPress: () => dispatch(changePointIndex(index, index + 1)),
          },
          {
            label: 'Remove',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => dispatch(removePoint(point)),
          },
        ]),
      openAlternateMenu: (point) =>
        showMenu(point, [
          {
            label: 'Change alternate',
            icon: 'swap-horizontal-outline',
            onPress: () =>
              navigation.navigate('PointPicker', { target: 'alternate' }),
          },
          {
            label: 'Remove alternate',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => dispatch(removeAlternate()),
          },
        ]),
      removeRoutePoint: (point) => dispatch(removePoint(point)),
      updateSnapshot: (point) => dispatch(refreshSnapshots(point.refId)),
      reorderPoint: (fromIndex, toIndex) =>
        dispatch(changePointIndex(fromIndex, toIndex)),
    };
  }, [dispatch, navigation, showOverlay]);
};
