import type { Subject } from '@/hooks/routing';

export function FeedingCard(_: Subject) {
  return null;
}
