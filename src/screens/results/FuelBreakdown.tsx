import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from 'components/AppText';
import Card from 'components/Card';
import Divider from 'components/Divider';
import WrapRow from 'components/WrapRow';
import type { FuelSummary } from 'formats/report/fuelSummary';
import { defineStyles, usePalette } from 'theme/paletteContext';
import { SPACE } from 'theme/tokens';
import { sumBy } from 'utils/collections';

interface Props {
  summary: FuelSummary;
}

const FuelBreakdown = ({ summary }: Props): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const { lines, availableFuel = 0 } = summary;
  const barFuel = Math.max(
    availableFuel,
    sumBy(lines, ({ amount }) => amount),
  );
  const convertToPercent = (amount: number): `${number}%` =>
    `${barFuel > 0 ? (100 * amount) / barFuel : 0}%`;
  const isShort =
    summary.availableText !== undefined && summary.spareText === undefined;

  return (
    <Card isOutlined>
      <WrapRow isSpread>
        <AppText role='heading' variant='heading'>
          {summary.title}
        </AppText>
        <AppText variant='caption'>{summary.availableText}</AppText>
      </WrapRow>
      <View aria-hidden>
        <View style={styles.bar}>
          {lines.map(({ kind, amount }) => (
            <View
              key={kind}
              style={[
                styles.segment,
                {
                  width: convertToPercent(amount),
                  backgroundColor: palette[kind],
                },
              ]}
            />
          ))}
        </View>
        {isShort && (
          <View
            style={[styles.limit, { left: convertToPercent(availableFuel) }]}
          />
        )}
      </View>
      {lines.map(({ kind, label, text }) => (
        <WrapRow key={kind} isSpread>
          <View style={styles.legend}>
            <View style={[styles.swatch, { backgroundColor: palette[kind] }]} />
            <AppText variant='figure'>{label}</AppText>
          </View>
          <AppText variant='figure'>{text}</AppText>
        </WrapRow>
      ))}
      <Divider />
      <WrapRow isSpread>
        <AppText variant='strong'>{summary.requiredLabel}</AppText>
        <AppText variant='strong' color={isShort ? 'critical' : 'ink'}>
          {summary.requiredText}
        </AppText>
      </WrapRow>
      {summary.spareText !== undefined && (
        <AppText variant='caption' color='good'>
          {summary.spareText} to spare beyond the reserve
        </AppText>
      )}
      {isShort && (
        <AppText variant='caption' color='critical'>
          More than the {summary.availableText}
        </AppText>
      )}
    </Card>
  );
};

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    height: 12,
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: palette.line,
  },
  segment: { borderRightWidth: 1, borderColor: palette.card },
  limit: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 3,
    backgroundColor: palette.critical,
  },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));

export default FuelBreakdown;
