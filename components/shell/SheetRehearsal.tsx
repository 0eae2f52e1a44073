import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useRules } from '@/components/forms/use-rules';

const styles = StyleSheet.create({ unseen: { display: 'none' } });

function BlankField(): ReactElement {
  useRules();
  return <TextInput mode="outlined" />;
}

/**
 * Mounts a closed sheet once, out of sight, after the board is up. That evaluates what every sheet is made of,
 * in a transition that a tap can interrupt, so neither launch nor the first payment waits for it.
 */
export function SheetRehearsal(): ReactElement | null {
  const [stage, setStage] = useState<'before' | 'on' | 'over'>('before');
  useEffect(() => startTransition(() => setStage(stage === 'before' ? 'on' : 'over')), [stage]);
  if (stage !== 'on') return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <BottomSheet index={-1}>
        <BottomSheetView>
          <BlankField />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
