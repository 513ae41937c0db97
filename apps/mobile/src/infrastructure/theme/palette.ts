export type Tone = 'primary' | 'accent' | 'success' | 'warning' | 'danger' | 'violet' | 'neutral';

/** `text` reads at 4.5:1 on cards, on the page and on `tint`; `fill` is for shapes only. */
interface ToneColors {
  text: string;
  fill: string;
  tint: string;
}

export interface Palette {
  scheme: 'light' | 'dark';
  primary: string;
  onPrimary: string;
  page: string;
  card: string;
  input: string;
  /** The chosen segment, lifted off `input`. */
  raised: string;
  border: string;
  text: string;
  muted: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
  /** For chart series, in order. */
  series: readonly string[];
}

export const LIGHT: Palette = {
  scheme: 'light',
  primary: '#1C2A4E',
  onPrimary: '#FFFFFF',
  page: '#F8F9FA',
  card: '#FFFFFF',
  input: '#F0F0F0',
  raised: '#FFFFFF',
  border: '#E0E0E0',
  text: '#333333',
  muted: '#666666',
  scrim: 'rgba(0, 0, 0, 0.45)',
  tones: {
    primary: { text: '#1C2A4E', fill: '#1C2A4E', tint: '#E8EAED' },
    accent: { text: '#1764AB', fill: '#4DABF7', tint: '#E9F4FE' },
    success: { text: '#1B7A35', fill: '#34C759', tint: '#EBF9EE' },
    warning: { text: '#9A5800', fill: '#FF9500', tint: '#FFF4E5' },
    danger: { text: '#C4261D', fill: '#FF3B30', tint: '#FFEBEA' },
    violet: { text: '#6741D9', fill: '#8B5CF6', tint: '#F3EFFE' },
    neutral: { text: '#666666', fill: '#9AA0A6', tint: '#F0F0F0' },
  },
  series: ['#1C2A4E', '#4DABF7', '#34C759', '#FF9500', '#8B5CF6', '#E64980', '#15AABF', '#9AA0A6'],
};

export const DARK: Palette = {
  scheme: 'dark',
  primary: '#4DABF7',
  onPrimary: '#0B1426',
  page: '#121212',
  card: '#1E1E1E',
  input: '#2C2C2E',
  raised: '#48484A',
  border: '#333333',
  text: '#F0F0F0',
  muted: '#AAAAAA',
  scrim: 'rgba(0, 0, 0, 0.65)',
  tones: {
    primary: { text: '#4DABF7', fill: '#4DABF7', tint: '#24303A' },
    accent: { text: '#74C0FC', fill: '#4DABF7', tint: '#24303A' },
    success: { text: '#32D74B', fill: '#32D74B', tint: '#203423' },
    warning: { text: '#FF9F0A', fill: '#FF9F0A', tint: '#392D1C' },
    danger: { text: '#FF7A72', fill: '#FF453A', tint: '#392321' },
    violet: { text: '#B197FC', fill: '#9775FA', tint: '#2D2838' },
    neutral: { text: '#AAAAAA', fill: '#77777C', tint: '#2C2C2E' },
  },
  series: ['#4DABF7', '#D0EBFF', '#32D74B', '#FF9F0A', '#9775FA', '#F06595', '#22B8CF', '#77777C'],
};
