import { useEffect, useState } from 'react';
import { afterPaint } from '@/lib/hooks/after-paint';

/** False until the component's first frame is on the screen, for what should not hold up a figure. */
export function useAfterPaint(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  return isPainted;
}
