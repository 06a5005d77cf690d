import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from 'components/Button';
import ScrollBody from 'components/ScrollBody';
import { useTextWidth } from 'components/useTextWidth';
import { useResultsScreen } from 'hooks/results/useResultsScreen';
import StackPage from 'screens/common/StackPage';
import ReportView from 'screens/results/ReportView';
import { LIGHT_PALETTE } from 'theme/colors';
import { defineStyles, PaletteContext } from 'theme/paletteContext';
import { SPACE } from 'theme/tokens';
import type { StackScreenProps } from 'types/navigation';

const MIN_TABLE_WIDTH = 350;
const IMAGE_WIDTH = 420;

const ResultsScreen = ({
  navigation,
  route: { params },
}: StackScreenProps<'Results'>): ReactElement => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useTextWidth() < MIN_TABLE_WIDTH;
  const { report, isSharing, captureTargetRef, startSharing, shareCapture } =
    useResultsScreen(params.resultId);

  return (
    <StackPage
      title='Results'
      actions={
        <>
          <Button
            label='Export'
            icon='document-text-outline'
            variant='plain'
            onPress={() => navigation.navigate('Export', params)}
          />
          <Button
            label='Share'
            icon='share-outline'
            variant='plain'
            isBusy={isSharing}
            onPress={startSharing}
          />
        </>
      }
    >
      {isSharing && (
        <View aria-hidden style={styles.captureLayer}>
          <View
            ref={captureTargetRef}
            collapsable={false}
            onLayout={shareCapture}
            style={[
              styles.image,
              { width: IMAGE_WIDTH * Math.max(1, fontScale) },
            ]}
          >
            <PaletteContext value={LIGHT_PALETTE}>
              <ReportView report={report} isImage />
            </PaletteContext>
          </View>
        </View>
      )}
      <View style={styles.cover}>
        <ScrollBody>
          <ReportView report={report} isNarrow={isNarrow} />
        </ScrollBody>
      </View>
    </StackPage>
  );
};

const useStyles = defineStyles((palette) => ({
  captureLayer: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
  },
  image: {
    position: 'absolute',
    gap: SPACE.md,
    padding: SPACE.lg,
    backgroundColor: LIGHT_PALETTE.page,
  },
  cover: { flex: 1, backgroundColor: palette.page },
}));

export default ResultsScreen;
