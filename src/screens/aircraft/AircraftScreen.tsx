import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Button from 'components/Button';
import CardList from 'components/CardList';
import EmptyNotice from 'components/EmptyNotice';
import PageFrame from 'components/PageFrame';
import RecordTile from 'components/RecordTile';
import type { TagProps } from 'components/Tag';
import { PRESET_VARIANTS } from 'constants/presets';
import { formatAircraftName, formatPerformance } from 'formats/aircraftText';
import { useAircraftScreen } from 'hooks/aircraft/useAircraftScreen';
import StorageNotices from 'screens/common/StorageNotices';
import type { AircraftProfile } from 'types/aircraftProfile';

const listTags = (
  { id, presetKey, reserveMin }: AircraftProfile,
  selectedId: string | undefined,
): TagProps[] => {
  const variant = PRESET_VARIANTS.get(presetKey);
  const tags: TagProps[] = variant
    ? [{ label: 'preset', tone: 'info' }, { label: variant }]
    : [];
  tags.push({ label: `${reserveMin} min reserve` });
  if (id === selectedId) tags.push({ label: 'in plan', tone: 'good' });
  return tags;
};

const AircraftScreen = (): ReactElement => {
  const { profiles, selectedId, openEditor, openMenu } = useAircraftScreen();
  return (
    <PageFrame
      isTab
      title='Aircraft'
      footer={<Button label='Add aircraft' onPress={openEditor} />}
    >
      <CardList
        isSeparated
        items={profiles}
        getKey={({ id }) => id}
        renderRow={(aircraft) => (
          <RecordTile
            title={formatAircraftName(aircraft)}
            caption={formatPerformance(aircraft)}
            tags={listTags(aircraft, selectedId)}
            onPress={() => openEditor(aircraft)}
            onOpenMenu={() => openMenu(aircraft)}
          />
        )}
        header={
          <>
            <StorageNotices />
            <AppText variant='caption'>
              Presets hold sample figures. Edit them to match your aircraft’s
              handbook.
            </AppText>
          </>
        }
        empty={
          <EmptyNotice
            icon='airplane-outline'
            title='No aircraft'
            caption='Add your own, or choose “Restore presets” in Settings.'
          />
        }
      />
    </PageFrame>
  );
};

export default AircraftScreen;
