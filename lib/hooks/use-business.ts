import { useQuery } from '@tanstack/react-query';
import { isCurrencyLocked, saveBusiness, type BusinessDetails } from '@/lib/actions/business';
import { saveInvoiceSettings, turnTaxOff, type InvoiceSettings } from '@/lib/actions/invoices';
import { shrinkImage } from '@/lib/device/images';
import { pickFile } from '@/lib/device/pick-file';
import type { Books } from '@/lib/domain/books/books';
import { nextNumber } from '@/lib/domain/invoices/numbers';
import { propertyOf } from '@/lib/domain/books/property';
import type { Store } from '@/lib/storage/store-types';
import { currentNumbering } from '@/lib/stores/invoice-store';
import { currentActor, useAction, type BoundAction } from './use-action';
import { useBooks, useSelected } from './use-books';
import { useStore } from './use-store';

/** In pixels: enough for the letterhead at 300 dots an inch. */
const LOGO_SIDE = 500;

/** A data URI. A logo that is not on this device is left out rather than stop a document. */
export const readLogo = async (store: Store, name: string | undefined): Promise<string | undefined> =>
  name ? store.pictures.read(name) : undefined;

export function useLogo(name: string | undefined): string | undefined {
  const store = useStore();
  const queryFn = async (): Promise<string | null> => (await readLogo(store, name)) ?? null;
  return useQuery({ queryKey: ['logo', name], queryFn, gcTime: 0 }).data ?? undefined;
}

/** A data URI, or undefined if the user cancels. */
export async function chooseLogo(): Promise<string | undefined> {
  const file = await pickFile('image/*');
  return file && shrinkImage(file.uri, { maxSide: LOGO_SIDE, format: 'png' }).finally(file.release);
}

export const useCurrencyLocked = (): boolean => useSelected(isCurrencyLocked);

/** `newLogo` is a data URI. The logo that it replaces stays on the device for the invoices that carry it. */
export function useSaveBusiness(): (details: BusinessDetails, newLogo?: string) => Promise<void> {
  const { pictures } = useStore();
  const save = useAction(saveBusiness);
  return async (details, newLogo) => {
    if (!newLogo) return save.run(details);
    const logoUri = await pictures.save(newLogo);
    await save.run({ ...details, logoUri }).catch(async (error: unknown) => {
      await pictures.remove(logoUri);
      throw error;
    });
  };
}

function readInvoiceSettings(books: Books): InvoiceSettings {
  const { defaultRate = 0, pricesIncludeTax = false, label = '' } = books.all('taxSettings')[0] ?? {};
  const { sequence } = nextNumber(books, { ...currentNumbering(books), deviceId: currentActor().deviceId });
  const { invoicePrefix } = propertyOf(books);
  return { defaultRate, pricesIncludeTax, label, invoicePrefix, nextInvoiceNo: sequence };
}

export const useInvoiceSettings = (): InvoiceSettings => useBooks(readInvoiceSettings);

export const useSaveInvoiceSettings = (): BoundAction<InvoiceSettings, string> =>
  useAction((desk, settings: InvoiceSettings) =>
    saveInvoiceSettings(desk, { ...settings, ...currentNumbering(desk.books) }),
  );

export const useTurnTaxOff = () => useAction(turnTaxOff);
