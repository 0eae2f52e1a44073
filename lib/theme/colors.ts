export type Tone = 'neutral' | 'brand' | 'green' | 'amber' | 'red' | 'blue';

export interface Colors {
  page: string;
  card: string;
  border: string;
  /** The edge of an input, which has to be seen to be found. */
  outline: string;
  text: string;
  /** Text on a filled button. */
  onFill: string;
  /** For bars and charts, never for text. */
  bar: string;
  backdrop: string;
  /** Each ink reaches a contrast of 4.5 on its tint, on a card and on the page. */
  tones: Record<Tone, { ink: string; tint: string }>;
}

export const LIGHT: Colors = {
  page: '#F8F9FB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  outline: '#C4C8CF',
  text: '#1E1E1E',
  onFill: '#FFFFFF',
  bar: '#4F9D7E',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { ink: '#6B6B6B', tint: '#F5F5F5' },
    brand: { ink: '#367054', tint: '#E5F3EE' },
    green: { ink: '#147839', tint: '#DCFCE7' },
    amber: { ink: '#8F5B05', tint: '#FEF3C7' },
    red: { ink: '#C41212', tint: '#FEE2E2' },
    blue: { ink: '#0A54CD', tint: '#DBEAFE' },
  },
};

export const DARK: Colors = {
  page: '#0F0F0F',
  card: '#181818',
  border: '#3A3A3A',
  outline: '#555555',
  text: '#FAFAFA',
  onFill: '#0F0F0F',
  bar: '#4F9D7E',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  tones: {
    neutral: { ink: '#A3A3A3', tint: '#272727' },
    brand: { ink: '#6FBF9C', tint: '#1A3C2E' },
    green: { ink: '#22C55E', tint: '#1E3C28' },
    amber: { ink: '#F59E0B', tint: '#3C2D0F' },
    red: { ink: '#F87171', tint: '#3C1010' },
    blue: { ink: '#60A5FA', tint: '#192841' },
  },
};
