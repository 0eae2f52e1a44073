import { bikes } from './bikes';
import { board } from './board';
import { business } from './business';
import { calendar } from './calendar';
import { channels } from './channels';
import { checkOut } from './check-out';
import { clock } from './clock';
import { common } from './common';
import { data } from './data';
import { declarations } from './declarations';
import { expenses } from './expenses';
import { folio } from './folio';
import { guests } from './guests';
import { guide } from './guide';
import { input } from './input';
import { invoices } from './invoices';
import { onboarding } from './onboarding';
import { payments } from './payments';
import { plans } from './plans';
import { receipt } from './receipt';
import { reminders } from './reminders';
import { reports } from './reports';
import { rooms } from './rooms';
import { scan } from './scan';
import { settings } from './settings';
import { staff } from './staff';
import { stays } from './stays';
import { sync } from './sync';

export const en = {
  bikes,
  board,
  business,
  calendar,
  channels,
  checkOut,
  clock,
  common,
  data,
  declarations,
  expenses,
  folio,
  guests,
  guide,
  input,
  invoices,
  onboarding,
  payments,
  plans,
  receipt,
  reminders,
  reports,
  rooms,
  scan,
  settings,
  staff,
  stays,
  sync,
} as const;
