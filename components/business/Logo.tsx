import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { LIGHT } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/tokens';

// On white in either theme, as it will be on paper.
const styles = StyleSheet.create({
  logo: {
    width: 128,
    height: 64,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: LIGHT.border,
    backgroundColor: LIGHT.card,
  },
});

export function Logo({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  return <Image source={{ uri }} resizeMode="contain" aria-label={t('business.logo.label')} style={styles.logo} />;
}
