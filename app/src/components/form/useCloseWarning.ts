/** A phone lets no app ask before it is closed. */
export function useCloseWarning(_when: boolean): void {}
