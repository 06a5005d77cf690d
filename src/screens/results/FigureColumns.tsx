import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import type { LegCells } from 'formats/report/legRows';
import { SPACE } from 'theme/tokens';

const COLUMNS: (keyof LegCells)[] = [
  'distance',
  'trueCourse',
  'variation',
  'heading',
  'ete',
  'fuel',
];

interface Props {
  kind: 'header' | 'leg' | 'total';
  cells: Partial<LegCells>;
  /** With labels, each figure is captioned and the columns wrap. */
  labels?: LegCells;
}

const FigureColumns = ({ kind, cells, labels }: Props): ReactElement => {
  const renderFigure = (column: keyof LegCells): ReactElement => {
    const isHeading = kind === 'leg' && column === 'heading';
    const variant = kind === 'header' ? 'caption' : 'figure';
    return (
      <AppText
        key={column}
        variant={isHeading ? 'heading' : variant}
        color={isHeading ? 'brand' : undefined}
        style={[
          kind === 'total' && styles.total,
          !labels && [styles.aligned, styles[column]],
        ]}
      >
        {cells[column]}
      </AppText>
    );
  };

  if (!labels)
    return <View style={styles.row}>{COLUMNS.map(renderFigure)}</View>;
  return (
    <View style={styles.grid}>
      {COLUMNS.filter((column) => cells[column]).map((column) => (
        <View key={column} style={styles.gridCell}>
          <AppText variant='caption'>{labels[column]}</AppText>
          {renderFigure(column)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  gridCell: { minWidth: '33%', paddingRight: SPACE.md },
  aligned: { textAlign: 'right' },
  total: { fontWeight: '700' },
  distance: { width: '16%' },
  trueCourse: { width: '13%' },
  variation: { width: '18%' },
  heading: { width: '15%' },
  ete: { width: '25%' },
  fuel: { width: '13%' },
});

export default FigureColumns;
