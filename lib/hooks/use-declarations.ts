import { exportDeclaration, setFieldRequired } from '@/lib/actions/declarations';
import { buildDeclaration, type Declaration } from '@/lib/domain/declarations/declarations';
import type { DayRange } from '@/lib/domain/time/range';
import { useHasFeature, useIsManager } from './use-access';
import { useAction } from './use-action';
import { useBooksIf } from './use-books';
import { useCsvExport } from './use-csv';
import { useNow } from './use-now';

/** Undefined for anybody but a manager on a plan that has declarations. */
export function useDeclaration(range: DayRange): Declaration | undefined {
  const isManager = useIsManager();
  const isAllowed = useHasFeature('declarations') && isManager;
  return useBooksIf(isAllowed, buildDeclaration, range, useNow());
}

export const useSetFieldRequired = () => useAction(setFieldRequired);
export const useExportDeclaration = () => useCsvExport<{ range: DayRange }>(exportDeclaration);
