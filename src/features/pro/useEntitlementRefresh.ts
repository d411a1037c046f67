import { useEffect } from 'react';

import { appDatabase } from '@/db/appDatabase';
import { useForeground } from '@/hooks/useForeground';
import { entitlements } from '@/services/entitlements/store';

import { refreshEntitlement } from './billing';

function refresh(): void {
  // An answer that cannot be stored leaves the last one in place, and the next return asks again.
  if (entitlements) refreshEntitlement(appDatabase(), entitlements).catch(() => undefined);
}

/** Asks the store at launch and on each return, since it reports nothing while the app is closed. */
export function useEntitlementRefresh(): void {
  useEffect(refresh, []);
  useForeground(refresh);
}
