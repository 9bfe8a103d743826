/** Every text colour reaches a contrast of 4.5:1 on `page`, `card`, `quiet` and its own wash. */
const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  quiet: '#F5F3FF',
  line: '#E8EAF5',
  'line-strong': '#D9DDF0',
  primary: '#111827',
  muted: '#5F6675',
  'muted-wash': '#F1F2F7',
  accent: '#4A3FD8',
  'accent-wash': '#F3EEFF',
  'accent-solid': '#635BFF',
  success: '#047857',
  'success-wash': '#ECFDF5',
  danger: '#B91C1C',
  'danger-wash': '#FEF2F2',
  'danger-solid': '#DC2626',
  caution: '#A14A08',
  'caution-wash': '#FFFBEB',
  info: '#1D4ED8',
  'info-wash': '#EFF6FF',
  'series-1': '#635BFF',
  'series-2': '#F97316',
  'series-3': '#06B6D4',
  white: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.45)',
  shadow: 'rgba(74, 63, 216, 0.08)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

/** A colour that has a `-wash` background. */
export type Tone = 'accent' | 'success' | 'danger' | 'caution' | 'info' | 'muted';

const dark: Colors = {
  ...light,
  page: '#0B0B12',
  card: '#141625',
  quiet: '#1B1E31',
  line: '#262B40',
  'line-strong': '#343A55',
  primary: '#F2F3F8',
  muted: '#A7ADC6',
  'muted-wash': '#22263A',
  accent: '#A69CFF',
  'accent-wash': '#26204A',
  'accent-solid': '#6355F5',
  success: '#34D399',
  'success-wash': '#0F2E22',
  danger: '#F87171',
  'danger-wash': '#3A1216',
  caution: '#FBBF24',
  'caution-wash': '#3A2B0B',
  info: '#60A5FA',
  'info-wash': '#10233D',
  'series-1': '#7C6FFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const COLORS = { light, dark };

export const BUTTON_GRADIENT = ['#695BF9', '#5243E6'] as const;
