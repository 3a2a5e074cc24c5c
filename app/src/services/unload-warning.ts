/** A phone has no page to close or reload. */
export const warnBeforeUnload = (): (() => void) | undefined => undefined;
