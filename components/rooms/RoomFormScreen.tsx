import type { ReactElement } from 'react';
import { z } from 'zod';
import { CheckField } from '@/components/forms/ChoiceField';
import { Collapsed } from '@/components/forms/Collapsed';
import { FieldPair } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormFrame';
import { MoneyField, TextField } from '@/components/forms/TextField';
import { useActionForm } from '@/components/forms/use-action-form';
import { useRules } from '@/components/forms/use-rules';
import { Card } from '@/components/ui/Card';
import { ManagerGate } from '@/components/ui/Gate';
import { showToast } from '@/components/ui/overlays';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { roomDetails } from '@/lib/documents/wording';
import { useRecordId } from '@/lib/hooks/use-action';
import { useWords } from '@/lib/hooks/use-property';
import { useLostRow } from '@/lib/hooks/use-review';
import { useNewestRoom, useRoom, useSaveRoom } from '@/lib/hooks/use-rooms';

interface RoomFormProps {
  id?: string;
  /** The set-aside record of a room that is entered again. */
  lost?: string;
}

function RoomForm({ id: existingId, lost: recordId }: RoomFormProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const rules = useRules();
  const lost = useLostRow(recordId)?.room;
  const id = useRecordId(existingId ?? lost?.id);
  const room = useRoom(existingId);
  const newest = useNewestRoom();
  const model = room ?? lost ?? newest;
  const saveRoom = useSaveRoom();
  const form = useActionForm({
    schema: z
      .object({
        name: rules.text,
        type: rules.optionalText,
        capacity: rules.wholeNumber(1, 99),
        rateNight: rules.optionalMoney,
        rateHour: rules.optionalMoney,
        rateMonth: rules.optionalMoney,
        firstCount: rules.wholeNumber(1, 23),
        firstPrice: rules.optionalMoney,
        archived: z.boolean(),
      })
      .transform(({ firstCount, firstPrice, ...fields }) => ({
        ...fields,
        firstHours: firstPrice === undefined ? undefined : { hours: firstCount, price: firstPrice },
      })),
    defaults: {
      name: (room ?? lost)?.name ?? '',
      type: model?.type ?? '',
      capacity: String(model?.capacity ?? 2),
      rateNight: format.typed(model?.rateNight),
      rateHour: format.typed(model?.rateHour),
      rateMonth: format.typed(model?.rateMonth),
      firstCount: String(model?.firstHours?.hours ?? 2),
      firstPrice: format.typed(model?.firstHours?.price),
      archived: room?.archived ?? false,
    },
    async save(fields) {
      await saveRoom.run({ id, ...fields });
      goBack();
      showToast({ message: t('rooms.saved', { name: fields.name }) });
    },
  });
  const { result } = saveRoom.preview(form.read && { id, ...form.read });
  const { rateHour, firstPrice } = form.values;
  return (
    <FormScreen
      title={t(room ? 'rooms.edit' : 'rooms.add')}
      form={form}
      sentence={result && roomDetails(words, result)}
    >
      <Card>
        <TextField label={t('rooms.name')} {...form.bind('name')} />
        <FieldPair>
          <TextField label={t('rooms.type')} {...form.bind('type')} />
          <TextField label={t('rooms.capacity')} inputMode="numeric" selectTextOnFocus {...form.bind('capacity')} />
        </FieldPair>
      </Card>
      <Card title={t('rooms.rates')} icon="tag-outline">
        <Text tone="neutral">{t('rooms.ratesHint')}</Text>
        <MoneyField label={t('rooms.rate.night')} {...form.bind('rateNight')} />
        <MoneyField label={t('rooms.rate.hour')} {...form.bind('rateHour')} />
        {!!(rateHour || firstPrice) && (
          <Collapsed label={t('rooms.firstHours.add')} open={Boolean(model?.firstHours)}>
            <FieldPair>
              <TextField
                label={t('rooms.firstHours.count')}
                inputMode="numeric"
                selectTextOnFocus
                {...form.bind('firstCount')}
              />
              <MoneyField label={t('rooms.firstHours.together')} {...form.bind('firstPrice')} />
            </FieldPair>
          </Collapsed>
        )}
        <MoneyField label={t('rooms.rate.month')} {...form.bind('rateMonth')} />
      </Card>
      {room && (
        <Card>
          <CheckField label={t('rooms.archive')} hint={t('rooms.archiveHint')} {...form.bind('archived')} />
        </Card>
      )}
    </FormScreen>
  );
}

export function RoomFormScreen(props: RoomFormProps): ReactElement {
  const { t } = useWords();
  return (
    <ManagerGate title={t('rooms.title')}>
      <RoomForm {...props} />
    </ManagerGate>
  );
}
