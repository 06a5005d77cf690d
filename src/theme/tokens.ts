import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 12, card: 16, round: 999 };

export const SIZES = {
  touchTarget: 44,
  control: 50,
  maxContentWidth: 640,
  maxDialogWidth: 340,
};

export const TEXT_STYLES = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  action: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  figure: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export const BOX_SHADOWS = {
  resting: '0 1px 3px rgba(15, 23, 42, 0.08)',
  raised: '0 6px 16px rgba(15, 23, 42, 0.2)',
};
