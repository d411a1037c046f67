import { reloadAppAsync } from 'expo';
import { type ComponentType, createElement, useEffect } from 'react';

import { Failed, Spinner } from '@/components/common/States';

import { loadDeferred, useDeferred } from './useDeferred';

/** Shows the screen of a route, with the route's params as its props. */
export function DeferredScreen({ route }: { route: { name: string; params?: object } }) {
  const { code, hasFailed } = useDeferred();
  useEffect(loadDeferred, []);
  if (!code) return hasFailed ? <Failed onRetry={() => reloadAppAsync()} /> : <Spinner />;
  const screen = code.SCREENS[route.name as keyof typeof code.SCREENS]() as ComponentType<object>;
  // Other params are another record, so nothing typed for the last one may carry over.
  return createElement(screen, { ...route.params, key: JSON.stringify(route.params) });
}
