import type { KeyboardEvent } from 'react';

/** react-native-web lets the space bar press buttons only. */
export const pressedBySpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

/** Keeps the keyboard out of a screen that lies under a sheet. */
export const inertWhen = (isCovered: boolean): object => ({ inert: isCovered });

/** Lets the keyboard scroll a region that may hold no control. */
export const focusableScroll: object = { tabIndex: 0 };
