import type { ReactElement } from 'react';
import type { Binding } from '@/components/forms/use-action-form';
import { ScanField } from '@/components/scan/DocumentCards';
import { useScanReceiver } from '@/lib/hooks/use-scan';
import type { GuestField } from './guest-schema';
import type { BindGuestField } from './GuestFields';

interface GuestScanProps {
  scan: Binding<string>;
  bind: BindGuestField;
  savedName?: string;
}

/** Scans a document into a form about a guest. What was typed wins over what was read. */
export function GuestScan({ scan, bind, savedName }: GuestScanProps): ReactElement {
  useScanReceiver(({ picture, text }) => {
    for (const [name, read] of Object.entries(text)) {
      const field = bind(name as GuestField);
      if (read && !field.value.trim()) field.onChange(read);
    }
    scan.onChange(picture);
  });
  return <ScanField savedName={savedName} {...scan} />;
}
