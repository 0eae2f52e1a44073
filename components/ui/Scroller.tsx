import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

const SPACE_ABOVE = 110;
const SAME_SAVE_MS = 100;

/** Scrolls a field's error into view, so that a refused save never seems to do nothing. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);

export function Scroller({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealedAt = useRef(0);
  const reveal = useCallback((view: View | null) => {
    // Of the errors that one save brings, the first is the one to show.
    if (!content.current || Date.now() - revealedAt.current < SAME_SAVE_MS) return;
    revealedAt.current = Date.now();
    view?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y: Math.max(0, y - SPACE_ABOVE) }));
  }, []);
  return (
    <ScrollView ref={scroll} tabIndex={Platform.OS === 'web' ? 0 : undefined} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={style}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
