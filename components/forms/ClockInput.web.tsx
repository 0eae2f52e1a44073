import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useColors } from '@/lib/theme/paper-theme';
import { FONT, RADIUS, SPACE } from '@/lib/theme/tokens';
import type { ClockInputProps } from './clock-input-types';

export function ClockInput({ mode, label, value, onChange }: ClockInputProps): ReactElement {
  const { page, outline, text } = useColors();
  const { dark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 46,
        padding: `0 ${SPACE.sm}px 0 ${SPACE.md}px`,
        border: `1px solid ${outline}`,
        borderRadius: RADIUS.control,
        background: page,
        color: text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${FONT.regular}`,
      }}
    />
  );
}
