import { Suspense, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACE } from '@/lib/theme/tokens';
import { Text } from './Text';

const styles = StyleSheet.create({
  place: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.md },
});

/** Stands in for whatever is waiting for history to be read from the disk. */
export function Reading(): ReactElement {
  const label = useTranslation().t('data.history.loading');
  return (
    <View testID="reading-history" style={styles.place}>
      <ActivityIndicator aria-label={label} />
      <Text tone="neutral">{label}</Text>
    </View>
  );
}

/** Lets a part of a screen wait by itself. What was typed in it is kept meanwhile. */
export function WhenRead({ children }: { children: ReactNode }): ReactElement {
  return <Suspense fallback={<Reading />}>{children}</Suspense>;
}
