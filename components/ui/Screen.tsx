import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/paper-theme';
import { LIMITED_SCALE, MOTION_MS, SPACE, TAB_BAR_CLEARANCE, WIDTH } from '@/lib/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { Column, Inline } from './Layout';
import { READING_ROW, WhenRead } from './Reading';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { useKeepToastsAbove } from './toast-floor';
import { useKeyboardHeight } from './use-keyboard-height';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title, no way back, and room for the tab bar. 'bare' has no header at all. */
  kind?: 'tab' | 'detail' | 'bare';
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** The square green button at the top right. */
  add?: Pick<ButtonProps, 'label' | 'onPress' | 'testID' | 'managerOnly'>;
  /** Icon buttons at the top right. */
  actions?: ButtonProps[];
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { paddingVertical: SPACE.md },
  back: { marginLeft: -SPACE.md },
  footer: { borderTopWidth: 1, paddingTop: SPACE.md },
});

const HEADER_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: LIMITED_SCALE };

// It starts legible, so that motion never delays a figure.
const ENTRANCE = {
  animationName: { from: { opacity: 0.6, transform: [{ translateY: SPACE.sm }] } },
  animationDuration: MOTION_MS,
};

/** Goes to the board where there is nothing to go back to, as after a reload. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const columnStyle = ({ wide }: ScreenProps): ViewStyle[] => [
  styles.column,
  { maxWidth: wide ? WIDTH.wide : WIDTH.readable },
];

function Header(props: ScreenProps): ReactElement {
  const { title, subtitle, kind, add, actions } = props;
  const { t } = useTranslation();
  return (
    <Inline style={[columnStyle(props), styles.header]}>
      {kind !== 'tab' && (
        <View style={styles.back}>
          <Button kind="plain" icon="arrow-left" iconOnly label={t('common.back')} onPress={goBack} />
        </View>
      )}
      <Column gap="none" grow>
        <Text variant={kind === 'tab' ? 'pageTitle' : 'title'} role="heading" {...HEADER_TEXT}>
          {title}
        </Text>
        {!!subtitle && (
          <Text tone="neutral" {...HEADER_TEXT}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions?.map((action) => (
        <Button key={action.label} kind="plain" tone="neutral" iconOnly {...action} />
      ))}
      {add && <Button kind="filled" icon="plus" iconOnly {...add} />}
    </Inline>
  );
}

function Footer({ keyboard, ...screen }: ScreenProps & { keyboard: number }): ReactElement {
  const { card, border } = useColors();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useKeepToastsAbove(keyboard + height);
  const edges = { backgroundColor: card, borderColor: border, paddingBottom: SPACE.md + (keyboard ? 0 : bottom) };
  return (
    <View style={[styles.footer, edges]} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Column gap="sm" style={columnStyle(screen)}>
        {screen.footer}
      </Column>
    </View>
  );
}

/** A screen without scrolling of its own, for content that scrolls itself. */
export function Frame(props: ScreenProps): ReactElement {
  const { page } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const reducesMotion = useReducedMotion();
  const edges = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: keyboard };
  return (
    <View role="main" style={[styles.fill, edges, { backgroundColor: page }]}>
      {props.kind !== 'bare' && <Header {...props} />}
      <Animated.View style={[styles.fill, !reducesMotion && ENTRANCE]}>{props.children}</Animated.View>
      {props.footer !== undefined && <Footer {...props} keyboard={keyboard} />}
    </View>
  );
}

function useContentStyle(props: ScreenProps): ViewStyle[] {
  const { bottom } = useSafeAreaInsets();
  // The clearance also lets the last row scroll out from under a toast.
  return [
    ...columnStyle(props),
    { gap: SPACE.md, paddingBottom: props.footer ? SPACE.lg : bottom + TAB_BAR_CLEARANCE + SPACE.lg },
  ];
}

export function Screen(props: ScreenProps): ReactElement {
  const contentStyle = useContentStyle(props);
  return (
    <Frame {...props}>
      <Scroller style={contentStyle}>{props.children}</Scroller>
    </Frame>
  );
}

interface ListScreenProps<Item> extends ScreenProps {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  empty: ReactElement | null;
  /** How many rows the first frame has: fewer where the children take most of the screen. */
  firstRows?: number;
  onEndReached?(): void;
}

/** A virtualised list, with the screen's children above it. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>): ReactElement {
  const { items, renderItem, empty, firstRows = 8, children } = props;
  const contentStyle = useContentStyle(props);
  return (
    <Frame {...props}>
      <FlatList
        data={items}
        renderItem={({ item }) => <WhenRead fallback={READING_ROW}>{renderItem(item)}</WhenRead>}
        onEndReached={props.onEndReached}
        ListHeaderComponent={children ? <Column>{children}</Column> : undefined}
        ListEmptyComponent={empty}
        initialNumToRender={firstRows}
        maxToRenderPerBatch={6}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
    </Frame>
  );
}

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.missing.home'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="help-circle-outline"
        title={t('common.missing.title')}
        message={t('common.missing.message')}
        action={action}
      />
    </Screen>
  );
}
