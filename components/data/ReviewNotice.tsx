export const ReviewNotice = (): null => null;
