import type { Animal } from '@/features/animals/queries';

export function CreatePdfButton(_: { animal: Animal }) {
  return null;
}
