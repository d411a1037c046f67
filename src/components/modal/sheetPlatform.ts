export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';

export const SLIDES_IN: boolean = true;

/** Android's back button reaches a sheet through its route or its modal. */
export function useEscapeKey(_onEscape: () => void): void {}
