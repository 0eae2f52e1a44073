import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { usePreferences } from '@/lib/stores/preferences-store';
import { THEMES } from '@/lib/theme/paper-theme';

export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const choice = usePreferences((preferences) => preferences.theme);
  const theme = THEMES[(choice === 'system' ? system : choice) === 'dark' ? 'dark' : 'light'];

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
