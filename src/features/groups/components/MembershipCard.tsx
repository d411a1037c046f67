import type { Animal } from '@/features/animals/queries';

export function MembershipCard(_: { animal: Animal }) {
  return null;
}
