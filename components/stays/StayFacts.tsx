import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { joinDetails, periodText } from '@/lib/documents/wording';
import type { BikeRental } from '@/lib/domain/records/bikes';
import type { Stay } from '@/lib/domain/records/stays';
import { useWords } from '@/lib/hooks/use-property';
import { usePlate } from '@/lib/hooks/use-bikes';
import { useChannelName, useCompanions } from '@/lib/hooks/use-stay-changes';

/** Who else is staying, and where the booking came from. A guest alone who booked directly has no such line. */
export function StayFacts({ stay }: { stay: Stay }): ReactElement | null {
  const { t } = useWords();
  const name = useCompanions(stay)
    .map(({ fullName }) => fullName)
    .join(', ');
  const channel = useChannelName(stay.channelId) ?? t('channels.unknown');
  const facts = joinDetails(
    stay.adults > 1 && t('stays.adultCount', { count: stay.adults }),
    name && t('stays.party.with', { name }),
    stay.channelId && t('stays.channel.via', { name: channel }),
  );
  return facts ? (
    <Text variant="caption" tone="neutral" testID="stay-facts">
      {facts}
    </Text>
  ) : null;
}

/** Which bike a rental's folio is for, and from when. */
export function RentalFacts({ rental }: { rental: BikeRental }): ReactElement {
  const words = useWords();
  return (
    <Text variant="caption" tone="neutral">
      {joinDetails(usePlate(rental), periodText(words, { rental }))}
    </Text>
  );
}
