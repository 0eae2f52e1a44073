import { data } from './data';
import { money } from './money';
import { reports } from './reports';
import { stays } from './stays';
import { sync } from './sync';
import { team } from './team';

export const guide = {
  title: 'Guía de uso',
  topics: { ...stays, ...money, ...reports, ...data, ...team, ...sync },
};
