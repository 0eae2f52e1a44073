import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/ui/Notice';
import { roomList } from '@/lib/documents/room-list';
import { useBannerRooms } from '@/lib/hooks/use-reminders';
import { RADIUS, SPACE, TAB_BAR_CLEARANCE, WIDTH } from '@/lib/theme/tokens';

/** With more rooms than this, the banner counts them and stays one line. */
const MOST_NAMED = 3;

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: WIDTH.dialog,
    borderRadius: RADIUS.control,
    boxShadow: '0 2px 12px rgba(0, 0, 0, 0.25)',
  },
  clearance: { height: 2 * SPACE.xl },
});

/** It floats above the tab bar, so that no tile moves when it comes or goes. */
export function ReminderBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const rooms = useBannerRooms();
  const count = rooms.length;
  if (count === 0) return null;
  return (
    <View aria-live="polite" style={[styles.place, { bottom: bottom + TAB_BAR_CLEARANCE }]}>
      <View style={styles.banner}>
        <Notice
          icon="bell-ring-outline"
          message={
            count > MOST_NAMED
              ? t('reminders.bannerCount', { count })
              : t('reminders.banner', { count, rooms: roomList(t, rooms) })
          }
          onPress={() => router.push('/reminders')}
          testID="reminder-banner"
        />
      </View>
    </View>
  );
}

/** Ends a screen's content, so that it can scroll out from under the banner. */
export const BannerClearance = (): ReactElement | false =>
  useBannerRooms().length > 0 && <View style={styles.clearance} />;
