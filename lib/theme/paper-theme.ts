import { MD3DarkTheme, MD3LightTheme, configureFonts, useTheme, type MD3Theme } from 'react-native-paper';
import { DARK, LIGHT, type Colors } from './colors';
import { FONT, TYPE } from './tokens';

type AppTheme = MD3Theme & { app: Colors };

const INTER = configureFonts({ config: { fontFamily: FONT.regular, fontWeight: '400', letterSpacing: 0 } });

/** Paper sets a button's label in `labelLarge`, and a dialog's title in `headlineSmall`. */
const FONTS = {
  ...INTER,
  labelLarge: { ...INTER.labelLarge, ...TYPE.strong },
  headlineSmall: { ...INTER.headlineSmall, ...TYPE.title },
};

function themed(base: MD3Theme, app: Colors): AppTheme {
  return {
    ...base,
    app,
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

/** Outside Paper's provider, as on the error screen, the colours are the light ones. */
export function useColors(): Colors {
  return useTheme<MD3Theme & { app?: Colors }>().app ?? LIGHT;
}
