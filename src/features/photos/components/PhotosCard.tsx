import type { Animal } from '@/features/animals/queries';

export function PhotosCard(_: { animal: Animal }) {
  return null;
}
