export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { tile: 10, control: 12, card: 14, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

export const WIDTH = { dialog: 440, readable: 680, wide: 1180 } as const;

/** What the floating tab bar takes from the bottom of a screen, above the home bar. */
export const TAB_BAR_CLEARANCE = 92;

export const MOTION_MS = 180;

export const PRESSED_SCALE = 0.98;

export const DISABLED_OPACITY = 0.5;

/** How far the phone's text size enlarges large type and text that never scrolls, so that the rest keeps its room. */
export const LIMITED_SCALE = 1.3;

export const FONT = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  display: 'SpaceGrotesk_700Bold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.display, fontSize: 30, lineHeight: 36 },
  brand: { fontFamily: FONT.display, fontSize: 17, lineHeight: 22 },
  figure: { fontFamily: FONT.strong, fontSize: 28, lineHeight: 34 },
  pageTitle: { fontFamily: FONT.strong, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT.strong, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONT.strong, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.strong, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
} as const;
