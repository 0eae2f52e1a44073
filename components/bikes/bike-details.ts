import { joinDetails, type Words } from '@/lib/documents/wording';
import type { Bike } from '@/lib/domain/records/bikes';

export const bikeDetails = ({ t, format }: Words, { model, dailyRate }: Bike): string =>
  joinDetails(model, t('bikes.perDay', { amount: format.money(dailyRate) }));
