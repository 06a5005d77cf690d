import type { Tone } from 'types/notice';

export const LIGHT_PALETTE = {
  brand: '#2563EB',
  brandPressed: '#1D4ED8',
  brandTint: '#EFF6FF',
  onBrand: '#FFFFFF',
  ink: '#0F172A',
  secondary: '#475569',
  card: '#FFFFFF',
  page: '#F1F5F9',
  line: '#E2E8F0',
  track: '#E2E8F0',
  thumb: '#FFFFFF',
  checkbox: '#2563EB',
  critical: '#B91C1C',
  criticalTint: '#FEF2F2',
  caution: '#B45309',
  cautionTint: '#FFFBEB',
  good: '#15803D',
  goodTint: '#F0FDF4',
  scrim: 'rgba(15, 23, 42, 0.5)',
  taxiFuel: '#64748B',
  climbFuel: '#0D9488',
  tripFuel: '#2563EB',
  alternateFuel: '#9333EA',
  reserveFuel: '#D97706',
};

export type Palette = typeof LIGHT_PALETTE;

export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  brand: '#60A5FA',
  brandPressed: '#93C5FD',
  brandTint: '#172554',
  onBrand: '#0F172A',
  ink: '#F1F5F9',
  secondary: '#94A3B8',
  card: '#1E293B',
  page: '#0F172A',
  line: '#334155',
  track: '#273449',
  thumb: '#475569',
  checkbox: '#3B82F6',
  critical: '#FCA5A5',
  criticalTint: '#450A0A',
  caution: '#FCD34D',
  cautionTint: '#3B2506',
  good: '#4ADE80',
  goodTint: '#052E16',
  scrim: 'rgba(0, 0, 0, 0.65)',
  taxiFuel: '#94A3B8',
  climbFuel: '#2DD4BF',
  tripFuel: '#60A5FA',
  alternateFuel: '#C084FC',
  reserveFuel: '#D97706',
};

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'secondary', background: 'page' },
  info: { foreground: 'brand', background: 'brandTint' },
  good: { foreground: 'good', background: 'goodTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  critical: { foreground: 'critical', background: 'criticalTint' },
};
