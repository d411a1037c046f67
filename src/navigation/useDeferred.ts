import { create } from 'zustand';

import type * as Deferred from './deferred';

export const useDeferred = create<{ code: typeof Deferred | null; hasFailed: boolean }>(() => ({
  code: null,
  hasFailed: false,
}));

/** The app's one split point. With a second, the bundler would load what the two share at start-up. */
export function loadDeferred(): void {
  if (useDeferred.getState().code) return;
  import('./deferred').then(
    (code) => useDeferred.setState({ code, hasFailed: false }),
    () => useDeferred.setState({ hasFailed: true }),
  );
}
