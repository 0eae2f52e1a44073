import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACE.xl } });

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone="brand" size={52} />
      <Text variant="title" centered role="heading">
        {title}
      </Text>
      <Text tone="neutral" centered>
        {message}
      </Text>
      {action && <Button kind="filled" {...action} />}
    </Card>
  );
}
