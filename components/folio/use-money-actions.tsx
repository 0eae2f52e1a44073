import { openSheet } from '@/components/ui/overlays';
import type { SheetAction } from '@/components/ui/Sheet';
import { holdsDeposit, type Account } from '@/lib/domain/folio/account';
import { isActive } from '@/lib/domain/stays/history';
import { useHasRoomToDiscount, useIsCreditOnOffer } from '@/lib/hooks/use-folios';
import { useWords } from '@/lib/hooks/use-property';
import { DiscountSheet } from './DiscountSheet';
import { LINE_EMBLEMS } from './looks';
import { TakeSecuritySheet } from './SecuritySheets';
import { UseCreditSheet } from './UseCreditSheet';
import { WriteOffSheet } from './WriteOffSheet';

/** The entries about money in a folio's menu. Each is there only when it can be done. */
export function useMoneyActions(account: Account): (SheetAction | false)[] {
  const { t } = useWords();
  const { id, stay, payer, standing } = account;
  const isUnderWay = stay ? isActive(stay) : holdsDeposit(account);
  return [
    useHasRoomToDiscount(id) && {
      ...LINE_EMBLEMS.discount,
      title: t('folio.discount.room'),
      testID: 'discount-room',
      onPress: () => openSheet(<DiscountSheet folioId={id} />),
    },
    isUnderWay &&
      !payer && {
        ...LINE_EMBLEMS.security,
        title: t('folio.security.take'),
        testID: 'take-security',
        onPress: () => openSheet(<TakeSecuritySheet folioId={id} />),
      },
    useIsCreditOnOffer(id) && {
      ...LINE_EMBLEMS.credit_in,
      title: t('folio.credit.open'),
      testID: 'use-credit',
      onPress: () => openSheet(<UseCreditSheet folioId={id} />),
    },
    standing === 'due' && {
      ...LINE_EMBLEMS.write_off,
      title: t('folio.writeOff.open'),
      testID: 'write-off',
      onPress: () => openSheet(<WriteOffSheet folioId={id} />),
    },
  ];
}
