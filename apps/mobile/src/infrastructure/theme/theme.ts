import { StyleSheet, useColorScheme } from 'react-native';
import { createPreference } from '../storage';
import { DARK, LIGHT, type Palette } from './palette';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const themePreference = createPreference<(typeof THEME_CHOICES)[number]>('theme', 'system');

export function usePalette(): Palette {
  const choice = themePreference.useValue();
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
}

/** Builds a component's styles once for each palette, and returns the hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
) {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (palette: Palette) =>
    (sheets[palette.scheme] ??= StyleSheet.create(describe(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
