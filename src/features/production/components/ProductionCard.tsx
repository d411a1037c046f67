import type { Subject } from '@/hooks/routing';

export function ProductionCard(_: Subject) {
  return null;
}
