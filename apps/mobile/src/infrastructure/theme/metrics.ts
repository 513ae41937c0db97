export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 20 } as const;
export const TOUCH_TARGET = 44;
/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 640;
export const FAINT_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.05)';

export const FONT = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 32, lineHeight: 40 },
  figure: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 32 },
  section: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
} as const;
