import { common } from './common';
import { input } from './input';
import { onboarding } from './onboarding';
import { rooms } from './rooms';
import { guests } from './guests';
import { stays } from './stays';
import { folio } from './folio';
import { checkOut } from './check-out';
import { payments } from './payments';
import { settings } from './settings';
import { data } from './data';
import { receipt } from './receipt';

export const en = {
  common,
  input,
  onboarding,
  rooms,
  guests,
  stays,
  folio,
  checkOut,
  payments,
  settings,
  data,
  receipt,
} as const;
