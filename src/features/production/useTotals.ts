import { useLiveQuery } from '@/hooks/queries';
import type { Subject } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';

import { productionTotals } from './queries';

export function useTotals(subject: Subject) {
  const today = useToday();
  return useLiveQuery(['productionTotals', subject, today], (db) => productionTotals(db, subject, today));
}
