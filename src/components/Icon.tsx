import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from 'theme/colors';
import { usePalette } from 'theme/paletteContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const Icon = ({
  name,
  size = 20,
  color = 'secondary',
}: Props): ReactElement => (
  <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />
);

export default Icon;
