import type * as Preview from './previewStore';
import type { Entitlements } from './types';

/** Null in a release build for phones, which has no store billing yet and so cannot sell Pro. */
export const entitlements: Entitlements | null = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would put it into release bundles.
    (require('./previewStore') as typeof Preview).previewStore
  : null;
