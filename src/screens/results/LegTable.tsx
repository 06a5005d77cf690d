import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Card from 'components/Card';
import Divider from 'components/Divider';
import Icon from 'components/Icon';
import type { LegCells, LegRow } from 'formats/report/legRows';
import { describeLeg } from 'formats/report/legSentence';
import type { Report } from 'formats/report/report';
import FigureColumns from 'screens/results/FigureColumns';
import NoticeLine from 'screens/results/NoticeLine';
import { SPACE } from 'theme/tokens';

const INITIAL_LEG_COUNT = 20;

interface Props {
  report: Report;
  isNarrow: boolean;
  isImage: boolean;
}

const LegTable = ({ report, isNarrow, isImage }: Props): ReactElement => {
  // The legs below the first screenful render in the background, so a long route opens at once.
  const isComplete = useDeferredValue(true, isImage);
  const legRows = isComplete
    ? report.legRows
    : report.legRows.slice(0, INITIAL_LEG_COUNT);
  const labels: LegCells = {
    distance: report.distanceUnit,
    trueCourse: 'TC',
    variation: 'VAR',
    heading: 'MH',
    ete: 'ETE',
    fuel: report.fuelUnit,
  };
  const cellLabels = isNarrow ? labels : undefined;

  const renderLeg = (row: LegRow, index: number): ReactElement => {
    const { trueCourseDeg } = row.leg;
    return (
      <Fragment key={index}>
        {(index > 0 || !isNarrow) && <Divider />}
        <View
          accessible
          role='group'
          aria-label={describeLeg(row, report)}
          testID={isImage ? undefined : 'leg-row'}
          style={styles.leg}
        >
          <View style={styles.title}>
            <View
              style={{
                transform: [{ rotate: `${Math.round(trueCourseDeg ?? 0)}deg` }],
              }}
            >
              <Icon
                name={
                  trueCourseDeg === undefined
                    ? 'remove-circle'
                    : 'arrow-up-circle'
                }
                size={16}
                color='brand'
              />
            </View>
            <AppText variant='label' color='ink'>
              {row.title}
            </AppText>
          </View>
          <FigureColumns kind='leg' cells={row.cells} labels={cellLabels} />
          {row.notices.map((notice) => (
            <NoticeLine key={notice.title} {...notice} />
          ))}
        </View>
      </Fragment>
    );
  };

  return (
    <Card isOutlined style={styles.card}>
      {!isNarrow && (
        <View aria-hidden>
          <FigureColumns kind='header' cells={labels} />
        </View>
      )}
      {legRows.map(renderLeg)}
      <Divider />
      <View accessible style={styles.leg}>
        <AppText variant='label' color='ink'>
          Total
        </AppText>
        <FigureColumns kind='total' cells={report.totals} labels={cellLabels} />
      </View>
      {report.alternateRow &&
        renderLeg(report.alternateRow, report.legRows.length)}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  leg: { gap: SPACE.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});

export default LegTable;
