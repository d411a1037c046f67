import { useEffect } from 'react';

// The sheet library's own input throws on blur in a browser.
export { TextInput as SheetTextInput } from 'react-native';

/** A browser would scroll the page to a focused field that is still sliding in from below. */
export const SLIDES_IN: boolean = false;

export function useEscapeKey(onEscape: () => void): void {
  useEffect(() => {
    // A modal above the sheet closes on the same key, and goes first.
    const onKey = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && !document.querySelector('[aria-modal="true"]:not([data-testid="sheet"])'))
        onEscape();
    };
    document.addEventListener('keyup', onKey, true);
    return () => document.removeEventListener('keyup', onKey, true);
  }, [onEscape]);
}
