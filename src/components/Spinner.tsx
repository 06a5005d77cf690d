import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';

interface Props {
  color?: ColorName;
}

const Spinner = ({ color = 'brand' }: Props): ReactElement => (
  <ActivityIndicator aria-label='Working' color={usePalette()[color]} />
);

export default Spinner;
