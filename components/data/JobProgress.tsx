import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Backdrop } from '@/components/ui/Backdrop';
import { Card } from '@/components/ui/Card';
import { useJobProgress } from '@/lib/stores/backup-store';
import { useColors } from '@/lib/theme/paper-theme';
import { SPACE, WIDTH } from '@/lib/theme/tokens';

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  card: { width: '100%', maxWidth: WIDTH.dialog },
});

export function JobProgress({ title }: { title: string }): ReactElement {
  const { done } = useJobProgress();
  const { bar } = useColors();
  return (
    <Card title={title} style={styles.card} testID="job-progress">
      {/* In a browser the bar takes the whole height of its parent. */}
      <View>
        <ProgressBar animatedValue={done} progress={done} color={bar} aria-label={title} />
      </View>
    </Card>
  );
}

/** Covers the screen until the job ends. It can't be dismissed. */
export function JobDialog({ title }: { title: string }): ReactElement {
  return (
    <Backdrop onDismiss={() => undefined} style={styles.center}>
      <JobProgress title={title} />
    </Backdrop>
  );
}
