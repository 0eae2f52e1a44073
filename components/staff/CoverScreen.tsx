import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDismissKey } from '@/components/ui/use-dismiss-key';
import { SPACE } from '@/lib/theme/tokens';

interface CoverScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'footer' | 'children'> {
  icon: IconName;
  onBack?(): void;
}

const styles = StyleSheet.create({ head: { alignItems: 'center', paddingTop: SPACE.xl, paddingBottom: SPACE.sm } });

/** A screen in place of the whole app. The back button stops here, and does not reach the screens beneath. */
export function CoverScreen({ icon, onBack, children, ...screen }: CoverScreenProps): ReactElement {
  useDismissKey(() => onBack?.());
  return (
    <Screen kind="bare" {...screen}>
      <Column gap="sm" style={styles.head}>
        <IconTile icon={icon} tone="brand" size={52} />
        <Text variant="pageTitle" role="heading" centered>
          {screen.title}
        </Text>
        {!!screen.subtitle && (
          <Text tone="neutral" centered>
            {screen.subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Screen>
  );
}
