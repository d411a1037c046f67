/** Whether this build has the preview store and the sample farm. A release build for phones has neither. */
export const IS_PREVIEW: boolean = __DEV__;
