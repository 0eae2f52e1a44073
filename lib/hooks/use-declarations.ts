import { exportDeclaration, setFieldRequired } from '@/lib/actions/declarations';
import { buildDeclaration, type Declaration } from '@/lib/domain/declarations';
import type { DayRange } from '@/lib/domain/reports/range';
import { useHasFeature, useIsManager } from './use-access';
import { useAction } from './use-action';
import { useBooks } from './use-books';
import { useCsvExport } from './use-csv';
import { currentInstant } from './use-now';

/** Undefined for anybody but a manager on a plan that has declarations. */
export function useDeclaration(range: DayRange): Declaration | undefined {
  const isManager = useIsManager();
  const isAllowed = useHasFeature('declarations') && isManager;
  return useBooks(['declaration', range, isAllowed], (books) =>
    isAllowed ? buildDeclaration(books, range, currentInstant()) : undefined,
  );
}

export const useSetFieldRequired = () => useAction(setFieldRequired);
export const useExportDeclaration = () => useCsvExport<{ range: DayRange }>(exportDeclaration);
