export const folio = {} as const;
