import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Button from 'components/Button';
import ButtonGroup from 'components/ButtonGroup';
import CardList from 'components/CardList';
import EmptyNotice from 'components/EmptyNotice';
import QueryInput from 'components/form/QueryInput';
import PageFrame from 'components/PageFrame';
import WrapRow from 'components/WrapRow';
import { useFilePicker } from 'hooks/common/useFilePicker';
import { useStackNavigation } from 'hooks/common/useStackNavigation';
import { useWaypointsScreen } from 'hooks/waypoints/useWaypointsScreen';
import ImportSummary from 'screens/common/ImportSummary';
import SelectionButtons from 'screens/common/SelectionButtons';
import StorageNotices from 'screens/common/StorageNotices';
import LibraryEntry from 'screens/waypoints/LibraryEntry';
import { formatCount } from 'utils/text';

const WaypointsScreen = (): ReactElement => {
  const navigation = useStackNavigation();
  const pickImportFile = useFilePicker('ImportPreview');
  const {
    query,
    totalCount,
    matches,
    selection,
    setQuery,
    setSelection,
    toggleWaypoint,
    openEditor,
    confirmDeletion,
  } = useWaypointsScreen();
  const hasWaypoints = totalCount > 0;

  const actions = selection ? (
    <Button
      label='Done'
      variant='plain'
      onPress={() => setSelection(undefined)}
    />
  ) : (
    hasWaypoints && (
      <>
        <Button
          label='Export'
          variant='plain'
          onPress={() => navigation.navigate('WaypointExport')}
        />
        <Button
          label='Select'
          variant='plain'
          onPress={() => setSelection([])}
        />
      </>
    )
  );

  const footer = selection ? (
    <Button
      label={`Delete ${selection.size}`}
      variant='destructive'
      isDisabled={selection.size === 0}
      onPress={() => confirmDeletion([...selection])}
    />
  ) : (
    <ButtonGroup>
      <Button label='Import KML' variant='outlined' onPress={pickImportFile} />
      <Button label='Add waypoint' onPress={openEditor} />
    </ButtonGroup>
  );

  return (
    <PageFrame isTab title='Waypoints' actions={actions} footer={footer}>
      <CardList
        items={matches}
        getKey={({ id }) => id}
        renderRow={(waypoint) => (
          <LibraryEntry
            waypoint={waypoint}
            isChecked={selection?.has(waypoint)}
            onToggle={toggleWaypoint}
            onEdit={openEditor}
            onDelete={confirmDeletion}
          />
        )}
        header={
          <>
            <StorageNotices />
            <ImportSummary />
            {hasWaypoints && (
              <QueryInput
                label='Search waypoints'
                query={query}
                onChange={setQuery}
              />
            )}
            {matches.length > 0 && (
              <WrapRow isSpread>
                <AppText variant='label'>
                  {formatCount(matches.length, 'waypoint')}
                </AppText>
                {selection && (
                  <SelectionButtons
                    onSelectAll={() => setSelection(matches)}
                    onSelectNone={() => setSelection([])}
                  />
                )}
              </WrapRow>
            )}
          </>
        }
        empty={
          hasWaypoints ? (
            <EmptyNotice
              icon='search-outline'
              title='No waypoints found'
              caption='Search by name or ident.'
            />
          ) : (
            <EmptyNotice
              icon='location-outline'
              title='No waypoints yet – add one or import a KML file'
              caption='GPX and Garmin FPL files import the same way.'
            />
          )
        }
      />
    </PageFrame>
  );
};

export default WaypointsScreen;
