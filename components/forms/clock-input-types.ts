export interface ClockInputProps {
  mode: 'date' | 'time';
  label: string;
  /** As 2027-06-10 or 14:00, or empty. */
  value: string;
  onChange(value: string): void;
}
