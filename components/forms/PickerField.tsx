import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { closeSheet, openSheet } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { distanceFrom, foldText, matcherFor } from '@/lib/domain/text/text';
import { SPACE } from '@/lib/theme/tokens';
import { Field, type FieldProps } from './Field';
import { InputButton } from './InputButton';
import { SearchField } from './TextField';
import type { Binding } from './use-action-form';

export interface PickerOption {
  value: string;
  label: string;
  /** Asked for only once the list is open, and not with each keystroke in the form. */
  details?(): string;
  /** Found by searching, but not shown. */
  keywords?: string;
}

type PickerProps = FieldProps & Binding<string> & { options: PickerOption[] };

const styles = StyleSheet.create({ padded: { padding: SPACE.lg } });

/** The closest first, by any part of a label such as "EUR · Euro". */
function search(options: PickerOption[], query: string): PickerOption[] {
  if (!query.trim()) return options;
  const matches = matcherFor(query);
  const distanceOf = distanceFrom(query);
  return options
    .filter((option) => matches(foldText([option.label, option.details?.(), option.keywords].join(' '))))
    .map((option, place) => ({ option, place, distance: Math.min(...option.label.split(' · ').map(distanceOf)) }))
    .sort((a, b) => a.distance - b.distance || a.place - b.place)
    .map(({ option }) => option);
}

function PickerSheet({ label, options, value, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const found = search(options, query);
  const choose = (option: PickerOption): void => {
    closeSheet();
    onChange(option.value);
  };
  return (
    <Sheet tall title={label} icon="magnify">
      <View style={styles.padded}>
        <SearchField value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={found}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ListEmptyComponent={
          <Text tone="neutral" style={styles.padded}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item }) => (
          <Row
            title={item.label}
            details={item.details?.()}
            trailing={item.value === value && <Icon name="check" tone="brand" />}
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}

/** A choice from a long list, with search. It opens a sheet, so it belongs on a screen and not in a sheet. */
export function PickerField(props: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { label, hint, error, options, value } = props;
  const text = options.find((option) => option.value === value)?.label ?? (value || t('input.choose'));
  return (
    <Field label={label} hint={hint} error={error}>
      <InputButton
        label={label}
        text={text}
        icon="chevron-down"
        onPress={() => openSheet(<PickerSheet {...props} />)}
      />
    </Field>
  );
}
