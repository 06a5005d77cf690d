import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from 'components/AppText';
import Banner from 'components/Banner';
import Card from 'components/Card';
import { WARNING_FOOTER } from 'constants/legal';
import type { Report } from 'formats/report/report';
import FuelBreakdown from 'screens/results/FuelBreakdown';
import HeadwindTable from 'screens/results/HeadwindTable';
import LegTable from 'screens/results/LegTable';
import NoticeLine from 'screens/results/NoticeLine';
import { SPACE } from 'theme/tokens';

interface Props {
  report: Report;
  /** Too narrow for six columns. */
  isNarrow?: boolean;
  isImage?: boolean;
}

const ReportView = ({
  report,
  isNarrow = false,
  isImage = false,
}: Props): ReactElement => {
  const hasRefuelling = report.fuelSummaries.length > 1;
  const headlineFigures = [
    {
      label: `Distance, ${report.distanceUnit}`,
      value: report.totals.distance,
    },
    { label: 'ETE', value: report.totals.ete },
    {
      label: `${hasRefuelling ? 'Whole trip' : 'Required'}, ${report.fuelUnit}`,
      value: report.totals.requiredFuel,
    },
  ];

  return (
    <>
      <View>
        <AppText role='heading' variant='title'>
          {report.title}
        </AppText>
        <AppText variant='caption'>{report.subtitle}</AppText>
      </View>
      {report.banners.map((banner) => (
        <Banner key={banner.title} {...banner} />
      ))}
      <View style={styles.figures}>
        {headlineFigures.map(({ label, value }) => (
          <Card isOutlined key={label} style={styles.figure}>
            <View accessible>
              <AppText variant='heading' isCentered>
                {value}
              </AppText>
              <AppText variant='caption' isCentered>
                {label}
              </AppText>
            </View>
          </Card>
        ))}
      </View>
      <LegTable report={report} isNarrow={isNarrow} isImage={isImage} />
      {report.fuelSummaries.map((summary, index) => (
        <FuelBreakdown key={index} summary={summary} />
      ))}
      {report.assumptions.length > 0 && (
        <View style={styles.lines}>
          {report.assumptions.map((title) => (
            <NoticeLine key={title} tone='neutral' title={title} />
          ))}
        </View>
      )}
      <HeadwindTable rows={report.headwindRows} />
      <View style={styles.lines}>
        <AppText variant='caption' isCentered>
          {report.dataSources}
        </AppText>
        <AppText
          variant='caption'
          color='ink'
          isCentered
          style={styles.warning}
        >
          {WARNING_FOOTER}
        </AppText>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: {
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  lines: { gap: SPACE.xs },
  warning: { fontWeight: '700' },
});

export default memo(ReportView);
