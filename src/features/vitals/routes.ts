import { pageRoute, sheetRoute } from '@/hooks/routing';

export const vitalRoutes = {
  Vitals: pageRoute<{ animalId: string }>('animals/:animalId/vitals'),
  VitalsEntry: sheetRoute<{ animalId: string; readingId?: string }>('animals/:animalId/vitals/entry'),
};
