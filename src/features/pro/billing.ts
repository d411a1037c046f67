import type { Database } from '@/db/database';
import { storedEntitlement } from '@/db/localValues';
import type { Entitlements } from '@/services/entitlements/types';

export type Outcome = Awaited<ReturnType<Entitlements['purchase']>> | 'notOwned' | 'unreachable';

const remember = (database: Database, isPro: boolean) =>
  database.transaction((db) => storedEntitlement.set(db, { isPro, verifiedAt: database.now() }));

/** Follows a refund, or a purchase made elsewhere. Anything but a definite answer changes nothing. */
export async function refreshEntitlement(database: Database, store: Entitlements): Promise<void> {
  const before = await storedEntitlement.get(database.db);
  const isPro = await store.isPro().catch(() => null);
  if (isPro === null || isPro === (before?.isPro ?? false)) return;
  await database.transaction(async (db) => {
    // A slow answer must not undo a purchase that was made while it was on its way.
    if ((await storedEntitlement.get(db))?.verifiedAt !== before?.verifiedAt) return;
    await storedEntitlement.set(db, { isPro, verifiedAt: database.now() });
  });
}

export async function purchasePro(database: Database, store: Entitlements): Promise<Outcome> {
  const outcome = await store.purchase().catch(() => 'unreachable' as const);
  if (outcome === 'purchased') await remember(database, true);
  return outcome;
}

export async function restorePro(database: Database, store: Entitlements): Promise<Outcome> {
  const isPro = await store.restore().catch(() => null);
  if (isPro === null) return 'unreachable';
  await remember(database, isPro);
  return isPro ? 'purchased' : 'notOwned';
}
