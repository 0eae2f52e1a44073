import {
  Suspense,
  useCallback,
  useLayoutEffect,
  useReducer,
  useRef,
  type RefObject,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OnHistoryRead } from '@/lib/hooks/use-books';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE } from '@/lib/theme/tokens';
import { Text } from './Text';

const styles = StyleSheet.create({
  place: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.md },
  row: { height: 72 },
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

/** Keeps the place of a row in a list. */
export const READING_ROW = <View testID="reading-history" style={styles.row} />;

function Waiting({ isShownRef, children }: { isShownRef: RefObject<boolean>; children: ReactNode }): ReactNode {
  useLayoutEffect(() => {
    isShownRef.current = true;
    return () => void (isShownRef.current = false);
  }, [isShownRef]);
  return children;
}

/**
 * Lets a part of a screen wait by itself. What was typed in it is kept meanwhile.
 * Left to itself, React would keep it waiting for 300 ms however quick the read, so it is rendered again at once.
 */
export function WhenRead({
  fallback = <Reading />,
  children,
}: {
  fallback?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);
  const isWaiting = useRef(false);
  const onRead = useCallback(() => void (isWaiting.current && renderAgain()), []);
  return (
    <OnHistoryRead value={onRead}>
      <Suspense fallback={<Waiting isShownRef={isWaiting}>{fallback}</Waiting>}>{children}</Suspense>
    </OnHistoryRead>
  );
}
