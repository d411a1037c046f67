import type { TextStyle } from 'react-native';

import { FONT_STACK } from './fonts';

export const palette = {
  page: '#FFFFFF',
  periwinkle: '#8CA9FF',
  blue: '#3F5FC4',
  paleBlue: '#EEF3FF',
  cream: '#FFF8DE',
  grey: '#F7F7F7',
  border: '#E3E3E3',
  /** The outline of a checkbox, which needs a contrast of 3. */
  outline: '#8A8A8A',
  ink: '#1A1A1A',
  muted: '#666666',
  green: '#1F6B46',
  paleGreen: '#E4F4EB',
  amber: '#854F0B',
  paleAmber: '#FFF2C6',
  red: '#B23A3A',
  paleRed: '#FDEAEA',
  backdrop: 'rgba(26, 26, 26, 0.42)',
} as const;

export type Colour = keyof typeof palette;

/** Text and background colours that belong together. */
export const tones = {
  neutral: { text: 'muted', fill: 'grey' },
  info: { text: 'blue', fill: 'paleBlue' },
  good: { text: 'green', fill: 'paleGreen' },
  warning: { text: 'amber', fill: 'paleAmber' },
  danger: { text: 'red', fill: 'paleRed' },
} as const satisfies Record<string, { text: Colour; fill: Colour }>;

export type Tone = keyof typeof tones;

/** For the parts of a stacked chart, in order. */
export const seriesColours = [
  '#3F5FC4',
  '#E0A030',
  '#3E9C72',
  '#927DBB',
  '#D9705F',
  '#8CA9FF',
  '#7A7A7A',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24 } as const;
export const radius = { field: 12, row: 16, button: 18, card: 22, sheet: 24, full: 999 } as const;
export const size = { touch: 44, header: 48, field: 54, button: 56, column: 640 } as const;

const font = (fontSize: number, lineHeight: number, fontWeight: '400' | '500' | '700'): TextStyle => ({
  fontFamily: FONT_STACK,
  fontSize,
  lineHeight,
  fontWeight,
});

export const typeScale = {
  figure: font(36, 46, '700'),
  title: font(20, 28, '700'),
  heading: font(17, 24, '700'),
  strong: font(15, 22, '700'),
  body: font(15, 22, '400'),
  /** Below 16, Safari on iOS zooms into a focused field. */
  input: font(16, 22, '500'),
  control: font(14, 20, '500'),
  small: font(14, 20, '400'),
  label: font(13, 18, '700'),
  caption: font(12, 17, '400'),
};
