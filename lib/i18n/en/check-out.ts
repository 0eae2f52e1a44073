export const checkOut = {} as const;
