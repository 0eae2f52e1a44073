export const input = {
  required: 'Fill this in.',
  choose: 'Choose one.',
  tooLong: 'Use at most {{max}} characters.',
  aboveZero: 'Enter more than zero.',
  wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
  percent: 'Enter a percentage from 0 to 100.',
  day: 'Enter a full date.',
  time: 'Enter a time.',
  amount: {
    empty: 'Enter a number, such as {{example}}.',
    sign: 'Leave out the plus or minus sign: an amount cannot be negative.',
    letters: 'Use digits, without letters or another currency’s sign, such as {{example}}.',
    ambiguous: 'This is ambiguous: the mark could mean thousands or decimals. Write it like {{example}}.',
    grouping: 'The thousands marks are in the wrong places. Write it like {{example}}.',
    decimals: 'There are too many decimals. Write it like {{example}}.',
    tooLarge: 'That is too large: the most is {{most}}.',
  },
} as const;
