import { Suspense, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE } from '@/lib/theme/tokens';
import { Text } from './Text';

const styles = StyleSheet.create({
  place: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.md },
});

/**
 * Stands in for whatever is waiting for history to be read from the disk. The spinner is not Paper's, which in a browser
 * renders on every frame, and so keeps React from ever finishing a large screen that was waiting.
 */
function Reading({ ground }: { ground?: string }): ReactElement {
  const { tones } = useColors();
  const label = useTranslation().t('data.history.loading');
  return (
    <View testID="reading-history" style={[styles.place, { backgroundColor: ground }]}>
      <ActivityIndicator aria-label={label} color={tones.brand.ink} />
      <Text tone="neutral">{label}</Text>
    </View>
  );
}

export function ReadingScreen(): ReactElement {
  return <Reading ground={useColors().page} />;
}

/** Lets a part of a screen wait by itself. What was typed in it is kept meanwhile. */
export function WhenRead({ children }: { children: ReactNode }): ReactElement {
  return <Suspense fallback={<Reading />}>{children}</Suspense>;
}
