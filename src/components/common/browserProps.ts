/** Props that only a browser needs. */
export const pressedBySpace = (_press: () => void): object => ({});
export const inertWhen = (_isCovered: boolean): object => ({});
export const focusableScroll: object = {};
