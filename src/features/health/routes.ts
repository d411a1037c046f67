import { pageRoute, type Subject } from '@/hooks/routing';

export const healthRoutes = {
  HealthLog: pageRoute<{ animalId: string }>('animals/:animalId/health'),
  GroupHealth: pageRoute<{ groupId: string }>('groups/:groupId/health'),
  HealthForm: pageRoute<Subject & { eventId?: string; scope?: 'selection' }>('health-event'),
};
