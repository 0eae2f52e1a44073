import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, TYPE } from '@/lib/theme/tokens';

export interface Ad {
  Banner: ComponentType;
}

interface AdSlot {
  /** Resolves once there is a banner to show. */
  load(): Promise<Ad>;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
});

function Placeholder(): ReactElement {
  const { t } = useTranslation();
  const { outline, tones } = useColors();
  return (
    <View testID="ad-banner" style={[styles.banner, { borderColor: outline }]}>
      <Text style={[TYPE.caption, { color: tones.neutral.ink }]}>{t('plans.ad')}</Text>
    </View>
  );
}

/** The local version: a plain placeholder, from no ad network. */
export const adSlot: AdSlot = { load: async () => ({ Banner: Placeholder }) };
