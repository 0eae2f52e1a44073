import { useWindowDimensions } from 'react-native';

/** What is sure to fit on one line of a button or a chip, on a small phone. */
const LETTERS_IN_A_LINE = 22;

/**
 * Paper's Button and Chip cut their label to one line, which at 360 points with large text clips 9.999.999.999 ₫.
 * So a label with a figure in it, or a long one, goes on a control of our own that wraps.
 */
export function useMayWrap(label: string): boolean {
  const { fontScale } = useWindowDimensions();
  return /\d/.test(label) || label.length * fontScale > LETTERS_IN_A_LINE;
}
