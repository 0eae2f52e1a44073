import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Words } from '@/lib/documents/wording';
import { parseAmount, parseDecimal, type AmountProblem, type Parsed } from '@/lib/domain/money/parse-amount';
import { MAX_AMOUNT } from '@/lib/domain/money/arithmetic';
import { plainDigits } from '@/lib/domain/text/digits';
import { tidyLine } from '@/lib/domain/text/text';
import { fromWallTime } from '@/lib/domain/time/calendar';
import { useWords } from '@/lib/hooks/use-property';

const LINE_LIMIT = 200;
const NOTE_LIMIT = 2000;

/** Every kind of input, declared once: how typed text is read, and what its message is. */
function createRules({ t, format }: Words) {
  const limited = (max: number) => z.string().max(max, t('input.tooLong', { max }));
  const optionalText = limited(LINE_LIMIT).transform(tidyLine);

  const number = (parse: (typed: string) => Parsed, example: string, most: string) => {
    const message = (problem: AmountProblem): string => t(`input.amount.${problem}`, { example, most });
    const orBlank = z.string().transform((typed, context) => {
      if (!typed.trim()) return undefined;
      const { value, problem } = parse(typed);
      if (problem) context.addIssue(message(problem));
      return value;
    });
    return { orBlank, required: orBlank.pipe(z.number(message('empty'))) };
  };
  const moneyExample = format.typed(format.style.digits === 0 ? 150_000 : 1500 * 10 ** format.style.digits);
  const money = number((typed) => parseAmount(typed, format.style), moneyExample, format.money(MAX_AMOUNT));
  const decimal = number(
    (typed) => parseDecimal(typed, format.style),
    format.decimal(2.5),
    format.decimal(MAX_AMOUNT / 1000),
  );

  // A browser's date input passes through years such as 0002 while one is typed.
  const day = z.iso.date(t('input.day')).refine((value) => value >= '1900' && value < '2200', t('input.day'));
  const time = z.iso.time({ precision: -1, error: t('input.time') });

  return {
    text: optionalText.refine(Boolean, t('input.required')),
    optionalText,
    /** Keeps its line breaks. */
    optionalNote: limited(NOTE_LIMIT).transform((typed) => typed.trim() || undefined),
    /** Zero or more, in minor units. */
    money: money.required,
    positiveMoney: money.required.refine((value) => value > 0, t('input.aboveZero')),
    optionalMoney: money.orBlank,
    quantity: decimal.required.refine((value) => value > 0, t('input.aboveZero')),
    percent: decimal.required.refine((value) => value <= 100, t('input.percent')),
    wholeNumber: (min: number, max: number) => {
      const message = t('input.wholeNumber', { min, max });
      return optionalText
        .transform(plainDigits)
        .transform(Number)
        .pipe(z.int(message).min(min, message).max(max, message));
    },
    choice: <const Values extends readonly string[]>(values: Values) => z.enum(values, t('input.choose')),
    /** The id of a chosen record. */
    chosen: z.string().min(1, t('input.choose')),
    day,
    optionalDay: z
      .string()
      .transform((value) => value || undefined)
      .pipe(day.optional()),
    time,
    /** A day and a time on the property's clock. */
    instant: z.object({ day, time }).transform((wall) => fromWallTime(wall, format.zone)),
  };
}

export type Rules = ReturnType<typeof createRules>;

// Shared by every form, since building the schemas would take a good part of a sheet's first frame.
const rulesByLocale = new Map<string, Rules>();

export function useRules(): Rules {
  const words = useWords();
  const locale = JSON.stringify([useTranslation().i18n.language, words.format.style, words.format.zone]);
  const rules = rulesByLocale.get(locale) ?? createRules(words);
  rulesByLocale.set(locale, rules);
  return rules;
}
