export { useFontsSettled } from './fonts';
export * from './metrics';
export type { Palette, Tone } from './palette';
export * from './theme';
