export const IS_PREVIEW: boolean = true;
