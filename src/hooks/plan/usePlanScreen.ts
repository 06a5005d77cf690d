import { useOverlay } from 'components/overlay/overlayContext';
import { formatEnteredFuel } from 'formats/aircraftText';
import { formatDecimal } from 'formats/numberText';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { useAircraftChooser } from 'hooks/plan/useAircraftChooser';
import { useRouteSaving } from 'hooks/routes/useRouteSaving';
import {
  chooseAircraft,
  clearPlan,
  reversePoints,
  setFuelOnBoard,
} from 'store/actions/planActions';
import {
  selectAircraft,
  selectFuelOnBoard,
  selectWaypointsById,
} from 'store/selectors';
import { useAppDispatch, useAppSelector } from 'store/typedHooks';
import type { AircraftProfile } from 'types/aircraftProfile';
import type { Route } from 'types/route';
import type { Waypoint } from 'types/waypoint';

interface PlanModel {
  route: Route;
  aircraft?: AircraftProfile;
  fuelOnBoardText?: string;
  waypointsById: ReadonlyMap<string, Waypoint>;
  openAircraftMenu: () => void;
  openPlanMenu: () => void;
  editFuelOnBoard: () => void;
  reverseRoute: () => void;
}

export const usePlanScreen = (): PlanModel => {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();
  const showAircraftChooser = useAircraftChooser();
  const saveCurrentRoute = useRouteSaving();
  const route = useAppSelector((state) => state.route);
  const aircraft = useAppSelector(selectAircraft);
  const fuelOnBoard = useAppSelector(selectFuelOnBoard);
  const waypointsById = useAppSelector(selectWaypointsById);
  const hasPoints = route.points.length > 0;

  const editFuelOnBoard = (): void =>
    showOverlay({
      kind: 'prompt',
      title: 'Fuel for this flight',
      initialText:
        fuelOnBoard === undefined ? '' : formatDecimal(fuelOnBoard, 2),
      input: {
        label: 'Fuel on board',
        unit: aircraft?.fuelUnit,
        inputMode: 'decimal',
        hint: 'Usable fuel at engine start. Leave blank for full tanks.',
      },
      onSubmit: (text) => dispatch(setFuelOnBoard(text)),
    });

  return {
    route,
    aircraft,
    fuelOnBoardText:
      aircraft && fuelOnBoard !== undefined
        ? formatEnteredFuel(fuelOnBoard, aircraft.fuelUnit)
        : undefined,
    waypointsById,
    editFuelOnBoard,
    reverseRoute: () => dispatch(reversePoints()),
    openAircraftMenu: () =>
      showAircraftChooser({
        title: 'Aircraft for this flight',
        selectedId: aircraft?.id,
        lastItem: {
          label: 'Add aircraft',
          icon: 'add-outline',
          onPress: () =>
            navigation.navigate('AircraftEditor', { isForPlan: true }),
        },
        onChoose: (aircraftId) => dispatch(chooseAircraft(aircraftId)),
      }),
    openPlanMenu: () =>
      showOverlay({
        kind: 'sheet',
        title: 'This plan',
        items: [
          hasPoints && {
            label: 'Save route',
            icon: 'bookmark-outline',
            onPress: saveCurrentRoute,
          },
          aircraft !== undefined && {
            label: 'Fuel on board',
            icon: 'water-outline',
            onPress: editFuelOnBoard,
          },
          {
            label: route.alternate ? 'Change alternate' : 'Add alternate',
            icon: 'git-branch-outline',
            onPress: () =>
              navigation.navigate('PointPicker', { target: 'alternate' }),
          },
          hasPoints && {
            label: 'Clear route',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => dispatch(clearPlan()),
          },
        ],
      }),
  };
};
