/** A phone has the native driver that Paper's animations ask for. */
export function prepareAnimations(): void {}
