import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Button from 'components/Button';
import ButtonGroup from 'components/ButtonGroup';
import EmptyNotice from 'components/EmptyNotice';
import IconAction from 'components/IconAction';
import PageFrame from 'components/PageFrame';
import WrapRow from 'components/WrapRow';
import { getSnapshotStatus } from 'flight/points';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { usePlanScreen } from 'hooks/plan/usePlanScreen';
import { usePointActions } from 'hooks/plan/usePointActions';
import StorageNotices from 'screens/common/StorageNotices';
import AircraftSelector from 'screens/plan/AircraftSelector';
import CalculateBar from 'screens/plan/CalculateBar';
import PointTile from 'screens/plan/PointTile';
import SortablePoints from 'screens/plan/SortablePoints';
import { formatCount } from 'utils/text';

const PlanScreen = (): ReactElement => {
  const navigation = useStackNavigation();
  const plan = usePlanScreen();
  const pointActions = usePointActions();
  const { points, alternate } = plan.route;

  const header = (
    <>
      <StorageNotices />
      <AircraftSelector
        aircraft={plan.aircraft}
        fuelOnBoardText={plan.fuelOnBoardText}
        onChooseAircraft={plan.openAircraftMenu}
        onEditFuel={plan.editFuelOnBoard}
      />
      {points.length === 0 ? (
        <EmptyNotice
          icon='navigate-outline'
          title='Add a departure point to start'
          caption='Search for an airport, or type the whole route.'
        />
      ) : (
        <WrapRow isSpread>
          <AppText variant='label'>
            Route · {formatCount(points.length, 'point')}
          </AppText>
          <Button
            label='Reverse'
            icon='swap-vertical'
            variant='plain'
            isDisabled={points.length < 2}
            onPress={plan.reverseRoute}
          />
        </WrapRow>
      )}
    </>
  );

  const footer = (
    <>
      {alternate && (
        <PointTile
          point={alternate}
          badgeText='A'
          roleLabel='alternate'
          status={getSnapshotStatus(alternate, plan.waypointsById)}
          onPress={() => pointActions.openAlternateMenu(alternate)}
          onUpdate={pointActions.updateSnapshot}
        />
      )}
      <ButtonGroup>
        <Button
          label='Add point'
          icon='add'
          variant='outlined'
          onPress={() => navigation.navigate('PointPicker', { target: 'end' })}
        />
        <Button
          label='Type route'
          icon='create-outline'
          variant='outlined'
          onPress={() => navigation.navigate('TypeRoute')}
        />
      </ButtonGroup>
    </>
  );

  return (
    <PageFrame
      isTab
      title='Plan'
      actions={
        <>
          <IconAction
            isRaised
            icon='time-outline'
            label='History'
            onPress={() => navigation.navigate('History')}
          />
          <IconAction
            isRaised
            icon='bookmarks-outline'
            label='Saved routes'
            onPress={() => navigation.navigate('SavedRoutes')}
          />
          <IconAction
            isRaised
            icon='ellipsis-horizontal'
            label='More'
            onPress={plan.openPlanMenu}
          />
        </>
      }
      footer={<CalculateBar isDisabled={points.length < 2 || !plan.aircraft} />}
    >
      <SortablePoints
        points={points}
        waypointsById={plan.waypointsById}
        actions={pointActions}
        header={header}
        footer={footer}
      />
    </PageFrame>
  );
};

export default PlanScreen;
