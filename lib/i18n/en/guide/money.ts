export const money = {
  pay: {
    title: 'Taking money',
    text: 'Tap the amount on a room, then Record. Change the amount for a part payment, and repeat for each method. When one person pays for several rooms, tick them in the same sheet, or take the payment on the guest’s page. The oldest debt is paid first, and there is one receipt. The Payments tab lists everyone who owes, guests who have left included.',
  },
  correct: {
    title: 'Refunds and mistakes',
    text: 'Use Refund for money that you really hand back. If the guest would then owe, say which charge it is for, and the bill comes down too. For a mistake, tap Undo right after saving, or tap the line and correct or void it. A voided line stays visible and leaves every total, and tapping it takes the void back. Desk staff give a reason for a discount or a refund beyond credit. Voids, corrections, write-offs and more than a quarter off need a manager’s PIN.',
  },
  charges: {
    title: 'Extras and discounts',
    text: 'Tap Add charge on the stay. A recent charge comes back with one tap, with its price and tax. For a tourist tax, choose another tax rate and enter 0. Tap a charge to discount it, or choose Discount the room in the menu.',
  },
  rent: {
    title: 'Rent and security deposits',
    text: 'A tenant owes each month from its first day. Later months wait under Still to come, and money for them shows as Paid ahead. Take a security deposit from the stay’s menu. It is the guest’s money, so it does not pay the bill until you tap it and say so. For damage, add the charge first.',
  },
  payers: {
    title: 'When a company or agency pays',
    text: 'The guest is asked only for their own part. The payer’s part has a row on the stay: tap it to take its payment. If an agency keeps its commission, enter what arrived and tick that it keeps the rest.',
  },
  balances: {
    title: 'Credit, old debts and bad debts',
    text: 'When a guest with credit comes back, the new stay offers to use it. The menu on a guest’s page adds an opening balance from your old notebook, and shares their statement. Write off a debt that will never be paid from the stay’s menu. If you decide later about a cancelled booking’s deposit, its page asks again.',
  },
  leaving: {
    title: 'Settling at check-out',
    text: 'Check out shows what is due and takes it with one button. It also uses the guest’s credit, settles their security and names a bike that is still out. Enter less to leave the rest owing, or to let it go as a discount. If the guest has already gone, set when they left.',
  },
} as const;
