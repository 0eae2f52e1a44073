export const bikes = {} as const;
