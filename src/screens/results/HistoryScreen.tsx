import type { ReactElement } from 'react';

import AppText from 'components/AppText';
import Button from 'components/Button';
import CardList from 'components/CardList';
import EmptyNotice from 'components/EmptyNotice';
import RecordTile from 'components/RecordTile';
import type { TagProps } from 'components/Tag';
import { MAX_HISTORY_RESULTS } from 'constants/limits';
import {
  formatDateTime,
  formatDistanceWithUnit,
  formatEte,
  formatFuel,
} from 'formats/figures';
import { listBanners } from 'formats/report/reportNotices';
import { formatRouteTitle } from 'formats/report/routeTitle';
import { useSettings } from 'hooks/common/useSettings';
import { useHistoryScreen } from 'hooks/results/useHistoryScreen';
import StackPage from 'screens/common/StackPage';
import type { CalculationResult } from 'types/calculationResult';
import type { StackScreenProps } from 'types/navigation';
import type { DistanceUnit } from 'types/settings';
import { formatCount, joinParts } from 'utils/text';

const listResultTags = (
  result: CalculationResult,
  distanceUnit: DistanceUnit,
): TagProps[] => [
  {
    label: formatDistanceWithUnit(result.totals.distanceNm, distanceUnit),
    tone: 'info',
  },
  { label: formatEte(result.totals.eteMin), tone: 'info' },
  {
    label: `${formatFuel(result.totals.requiredFuel, result.aircraftSnapshot.fuelUnit)} required`,
    tone: 'info',
  },
  ...listBanners(result).map(({ title, tone }) => ({ label: title, tone })),
];

const HistoryScreen = ({
  navigation,
}: StackScreenProps<'History'>): ReactElement => {
  const { results, confirmClear } = useHistoryScreen();
  const { settings } = useSettings();

  return (
    <StackPage
      title='History'
      actions={
        results.length > 0 && (
          <Button label='Clear' variant='plain' onPress={confirmClear} />
        )
      }
    >
      <CardList
        isSeparated
        items={results}
        getKey={({ id }) => id}
        renderRow={(result) => (
          <RecordTile
            title={formatRouteTitle(result.points)}
            caption={joinParts(
              formatDateTime(result.computedAt),
              result.aircraftSnapshot.name,
              formatCount(result.legs.length, 'leg'),
            )}
            tags={listResultTags(result, settings.distanceUnit)}
            onPress={() =>
              navigation.navigate('Results', { resultId: result.id })
            }
          />
        )}
        header={
          <AppText variant='caption'>
            Your latest {MAX_HISTORY_RESULTS} results, as they were calculated.
            Opening one is always free.
          </AppText>
        }
        empty={
          <EmptyNotice
            icon='time-outline'
            title='No results yet'
            caption='Press Calculate on Plan, and the result is kept here.'
          />
        }
      />
    </StackPage>
  );
};

export default HistoryScreen;
