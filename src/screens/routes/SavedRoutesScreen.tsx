import type { ReactElement } from 'react';

import Button from 'components/Button';
import CardList from 'components/CardList';
import EmptyNotice from 'components/EmptyNotice';
import QueryInput from 'components/form/QueryInput';
import RecordTile from 'components/RecordTile';
import { formatDate } from 'formats/figures';
import { formatPointSequence } from 'formats/report/routeTitle';
import { useFilePicker } from 'hooks/common/useFilePicker';
import { useSavedRoutesScreen } from 'hooks/routes/useSavedRoutesScreen';
import ImportSummary from 'screens/common/ImportSummary';
import StackPage from 'screens/common/StackPage';
import { formatCount } from 'utils/text';

const SavedRoutesScreen = (): ReactElement => {
  const { query, hasSavedRoutes, matches, setQuery, openSavedRoute, openMenu } =
    useSavedRoutesScreen();
  const pickImportFile = useFilePicker('ImportPreview');

  return (
    <StackPage
      title='Saved routes'
      actions={
        <Button
          label='Import'
          icon='download-outline'
          variant='plain'
          onPress={pickImportFile}
        />
      }
    >
      <CardList
        isSeparated
        items={matches}
        getKey={({ id }) => id}
        renderRow={(savedRoute) => (
          <RecordTile
            title={savedRoute.name}
            caption={formatPointSequence(savedRoute.points)}
            tags={[
              {
                label: formatCount(savedRoute.points.length, 'point'),
                tone: 'info',
              },
              { label: formatDate(savedRoute.updatedAt) },
            ]}
            onPress={() => openSavedRoute(savedRoute)}
            onOpenMenu={() => openMenu(savedRoute)}
          />
        )}
        header={
          <>
            <ImportSummary />
            {hasSavedRoutes && (
              <QueryInput
                label='Search routes'
                query={query}
                onChange={setQuery}
              />
            )}
          </>
        }
        empty={
          hasSavedRoutes ? (
            <EmptyNotice
              icon='search-outline'
              title='No routes found'
              caption='Search by a route’s name or any of its points.'
            />
          ) : (
            <EmptyNotice
              icon='bookmarks-outline'
              title='No saved routes yet'
              caption='Choose “Save route” in the menu on Plan, or import a GPX or FPL file.'
            />
          )
        }
      />
    </StackPage>
  );
};

export default SavedRoutesScreen;
