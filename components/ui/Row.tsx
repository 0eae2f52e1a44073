import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/lib/theme/colors';
import { SPACE, TOUCH_TARGET } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Icon, IconTile, type Emblem } from './Icon';
import { Column, Inline } from './Layout';
import { LOCK_ICON, useLocked, type Lockable } from './manager-lock';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Emblem, Lockable {
  title: string;
  details?: string;
  /** A voided line. */
  struck?: boolean;
  /** No higher than a thumb needs, for a long menu. */
  compact?: boolean;
  /** A pill or an amount. A row that can be tapped has a chevron by default. */
  trailing?: ReactNode;
  /** More lines under the details. */
  children?: ReactNode;
  onPress?(): void;
  testID?: string;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: 14, paddingVertical: SPACE.md },
  compact: { minHeight: TOUCH_TARGET, paddingVertical: 6 },
  // The trailing part drops to a line of its own before a long amount can crush the text.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  trailing: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});

function RowView(props: RowProps): ReactElement {
  const { title, details, struck, compact, trailing, children, onPress, testID, ...emblem } = props;
  const style = [styles.row, compact && styles.compact];
  const content = (
    <>
      {(emblem.icon ?? emblem.initials) !== undefined && <IconTile {...emblem} size={compact ? 32 : undefined} />}
      <Inline grow wrap>
        <Column gap="none" style={styles.text}>
          <Text variant="strong" struck={struck}>
            {title}
          </Text>
          {!!details && (
            <Text variant="caption" tone="neutral">
              {details}
            </Text>
          )}
          {children}
        </Column>
        <View style={styles.trailing}>{trailing ?? (onPress && <Icon name="chevron-right" />)}</View>
      </Inline>
    </>
  );
  return onPress ? (
    <Touchable name={title} onPress={onPress} testID={testID} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={style}>
      {content}
    </View>
  );
}

function Lock(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.gate.manager')}>
      <Icon name={LOCK_ICON} />
    </View>
  );
}

export function Row({ managerOnly, ...row }: RowProps): ReactElement {
  const lock = useLocked(managerOnly) && { trailing: <Lock />, onPress: undefined };
  return <RowView {...row} {...lock} />;
}

/** A row of a list: a card of its own. */
export function CardRow(props: RowProps): ReactElement {
  return (
    <Card flush>
      <Row {...props} />
    </Card>
  );
}

interface FigureRowProps {
  label: string;
  value: string;
  strong?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A label with its value opposite. */
export const FigureRow = memo(function FigureRow({ label, value, strong, tone, testID }: FigureRowProps): ReactElement {
  return (
    <Inline spread wrap testID={testID}>
      <Text variant={strong ? 'strong' : 'body'} tone={strong ? undefined : 'neutral'} style={styles.shrink}>
        {label}
      </Text>
      <Text variant="strong" tone={tone} figures style={[styles.shrink, styles.trailing]}>
        {value}
      </Text>
    </Inline>
  );
});
