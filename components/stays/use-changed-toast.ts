import { useSavedToast } from '@/components/folio/use-saved-toast';
import { closeSheet } from '@/components/ui/overlays';
import type { Posted } from '@/lib/actions/posting';

/** Ends a sheet that changes a stay: closes it, says so, and offers to undo the change. */
export function useChangedToast(): (posted: Posted, message: string) => void {
  const announce = useSavedToast();
  return (posted, message) => {
    closeSheet();
    announce(posted, { message: () => message });
  };
}
