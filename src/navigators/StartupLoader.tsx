import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Spinner from 'components/Spinner';
import {
  CatalogContext,
  useCatalogLoader,
} from 'hooks/common/useAirportCatalog';
import { useStartup } from 'hooks/common/useStartup';
import { DARK_PALETTE, LIGHT_PALETTE } from 'theme/colors';
import { PaletteContext } from 'theme/paletteContext';

interface Props {
  children: ReactNode;
}

/** Mounts its children once storage is read. The airport catalog loads afterwards. */
const StartupLoader = ({ children }: Props): ReactElement => {
  const { isReady, isDark } = useStartup();
  const catalogState = useCatalogLoader(isReady);
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isReady ? (
        <CatalogContext value={catalogState}>{children}</CatalogContext>
      ) : (
        <View style={[styles.loading, { backgroundColor: palette.page }]}>
          <Spinner />
        </View>
      )}
    </PaletteContext>
  );
};

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});

export default StartupLoader;
