import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/lib/theme/paper-theme';
import { LIMITED_SCALE, MOTION_MS, RADIUS, SPACE, WIDTH } from '@/lib/theme/tokens';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { RowGroup } from './Card';
import { IconTile, type Emblem } from './Icon';
import { Column, Inline } from './Layout';
import { closeSheet, hasOpenSheet } from './overlays';
import { Row, type RowProps } from './Row';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { useKeyboardHeight } from './use-keyboard-height';

export interface SheetProps extends Emblem {
  title: string;
  subtitle?: string;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** Takes over dismissing, to ask first. The sheet can then not be swiped away. */
  onDismiss?(): void;
  /** Fills the screen, for content that scrolls itself. */
  tall?: boolean;
  children: ReactNode;
}

const HANDLE_HEIGHT = 24;
/** In less, as a keyboard and large text leave, the header scrolls with the content. */
const LOWEST_ROOM = 320;
const SLIDE = { duration: MOTION_MS };

const styles = StyleSheet.create({
  center: { alignItems: 'center' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 40, height: 4, borderRadius: RADIUS.pill },
  area: { flex: 1, width: '100%', maxWidth: WIDTH.readable, pointerEvents: 'box-none' },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingBottom: SPACE.md },
  body: { padding: SPACE.lg, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});

/** Show it with openSheet. */
export function Sheet({ title, subtitle, footer, onDismiss, tall, children, ...emblem }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { card } = useColors();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const { height, fontScale } = useWindowDimensions();
  const room = height - insets.top - keyboard - HANDLE_HEIGHT - SPACE.lg;
  const dismiss = (): void => void (hasOpenSheet() && (onDismiss ?? closeSheet)());
  const bounds = { [tall ? 'height' : 'maxHeight']: room, paddingBottom: keyboard ? 0 : insets.bottom };
  const isCramped = !tall && room < LOWEST_ROOM * fontScale;
  const header = (
    <Inline gap="md" style={!isCramped && styles.header}>
      <IconTile tone="brand" size={40} {...emblem} />
      <Column gap="none" grow>
        <Text variant="title" role="heading" maxFontSizeMultiplier={LIMITED_SCALE}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="neutral" maxFontSizeMultiplier={LIMITED_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Button kind="plain" tone="neutral" icon="close" iconOnly label={t('common.close')} onPress={dismiss} />
    </Inline>
  );
  return (
    <Backdrop onDismiss={dismiss} style={styles.center}>
      <View id="sheet" role="dialog" aria-modal aria-label={title} style={styles.area}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          enableContentPanningGesture={false}
          enablePanDownToClose={!onDismiss}
          onClose={closeSheet}
          backgroundComponent={null}
          handleComponent={Handle}
          style={{ backgroundColor: card, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet }}
        >
          <BottomSheetView>
            <View style={bounds}>
              {!isCramped && (
                <>
                  {header}
                  <Divider bold />
                </>
              )}
              {tall ? (
                children
              ) : (
                <Scroller style={styles.body}>
                  {isCramped && header}
                  {children}
                </Scroller>
              )}
              {footer !== undefined && (
                <>
                  <Divider bold />
                  <Column gap="sm" style={styles.footer}>
                    {footer}
                  </Column>
                </>
              )}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Backdrop>
  );
}

// The library's own handle and background announce themselves in English, whatever the language.
function Handle(): ReactElement {
  const { outline } = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: outline }]} />
    </View>
  );
}

export type SheetAction = Pick<RowProps, 'title' | 'details' | 'icon' | 'tone' | 'testID'> & { onPress(): void };

interface Actions {
  /** Those that are false are left out. */
  actions: (SheetAction | false | undefined)[];
}

/** Things to do, in one card of a sheet. Each closes the sheet first. */
export function ActionGroup({ actions, compact }: Actions & Pick<RowProps, 'compact'>): ReactElement | null {
  const rows = actions.flatMap((action) =>
    action ? (
      <Row
        key={action.title}
        {...action}
        compact={compact}
        onPress={() => {
          closeSheet();
          action.onPress();
        }}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}

export function ActionSheet({ actions, ...sheet }: Omit<SheetProps, 'children'> & Actions): ReactElement {
  return (
    <Sheet {...sheet}>
      <ActionGroup actions={actions} />
    </Sheet>
  );
}
