import type { Animal } from '@/features/animals/queries';

export function PassportCard(_: { animal: Animal }) {
  return null;
}
