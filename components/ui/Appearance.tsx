import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider } from 'react-native-paper';
import { usePreferences } from '@/lib/stores/preferences-store';
import { THEMES } from '@/lib/theme/paper-theme';

// Buttons press in instead. A ripple would keep the screen drawing while a save is waiting to show.
const PAPER_SETTINGS = { rippleEffectEnabled: false };

export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const choice = usePreferences((preferences) => preferences.theme);
  const theme = THEMES[(choice === 'system' ? system : choice) === 'dark' ? 'dark' : 'light'];

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* Again, since the provider above drops the theme's `animation`. */}
      <ThemeProvider theme={theme}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
