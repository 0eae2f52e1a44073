import SCRIPTS from '@/lib/i18n/regions/digits.json';

function plainDigit(character: string): string {
  const digits = Object.values(SCRIPTS).find((script) => script.includes(character));
  const value = Array.from(digits ?? '').indexOf(character);
  return value < 0 ? character : String(value);
}

/** The text with the digits of any script as 0 to 9. */
export const plainDigits = (text: string): string => text.replace(/[^ -~]/gu, plainDigit);
