import type { Animal } from '@/features/animals/queries';

export function BreedingCard(_: { animal: Animal }) {
  return null;
}
