import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** Stands opposite the title. */
  action?: ReactNode;
  /** Without padding, for rows that bring their own. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACE.lg },
  title: { flexGrow: 1, flexShrink: 1 },
  flushTitle: { minHeight: 46, paddingLeft: 14, paddingRight: 2 },
  caption: { textTransform: 'uppercase', letterSpacing: 0.6, paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
});

export function Card({ title, icon, action, flush, style, testID, children }: CardProps): ReactElement {
  const { card, border } = useColors();
  return (
    <Column
      gap={flush ? 'none' : 'md'}
      testID={testID}
      style={[styles.card, { backgroundColor: card, borderColor: border }, !flush && styles.padded, style]}
    >
      {title !== undefined && (
        <Inline wrap={action !== undefined} style={flush && styles.flushTitle}>
          {icon && <Icon name={icon} />}
          <Text variant="strong" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Inline>
      )}
      {children}
    </Column>
  );
}

export function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" tone="neutral" role="heading" style={styles.caption}>
      {children}
    </Text>
  );
}

const DIVIDER = <Divider bold />;

/** Its children with a line between each two. */
export function Divided({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && DIVIDER}
          {child}
        </Fragment>
      ))}
    </>
  );
}

/** Rows in one card, under a small caption. */
export function RowGroup({ caption, children }: { caption?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      {caption !== undefined && <Caption>{caption}</Caption>}
      <Card flush>
        <Divided>{children}</Divided>
      </Card>
    </Column>
  );
}
