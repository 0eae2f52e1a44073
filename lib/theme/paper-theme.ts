import { MD3DarkTheme, MD3LightTheme, configureFonts, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Colors } from './colors';
import { FONT, TYPE } from './tokens';

const INTER = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } });

/** Paper sets a button's label in `labelLarge`, and a dialog's title in `headlineSmall`. */
const FONTS = {
  ...INTER,
  labelLarge: { ...INTER.labelLarge, ...TYPE.strong },
  headlineSmall: { ...INTER.headlineSmall, ...TYPE.title },
};

function themed(base: MD3Theme, app: Colors): MD3Theme {
  return {
    ...base,
    fonts: FONTS,
    // Paper's fades would delay a figure, and take no notice of the reduced-motion setting.
    animation: { scale: 0 },
    colors: {
      ...base.colors,
      primary: app.tones.brand.ink,
      onPrimary: app.onFill,
      background: app.page,
      surface: app.card,
      onSurface: app.text,
      surfaceVariant: app.tones.neutral.tint,
      onSurfaceVariant: app.tones.neutral.ink,
      outline: app.outline,
      outlineVariant: app.border,
      error: app.tones.red.ink,
      backdrop: app.backdrop,
    },
  };
}

export const THEMES = { light: themed(MD3LightTheme, LIGHT), dark: themed(MD3DarkTheme, DARK) };

/** They are kept out of Paper's theme, which each of its buttons copies whole. */
export const useColors = (): Colors => (useTheme().dark ? DARK : LIGHT);
