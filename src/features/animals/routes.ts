import { pageRoute, sheetRoute } from '@/hooks/routing';

export const animalRoutes = {
  AnimalForm: pageRoute<{ animalId?: string; groupId?: string }>('animal-form'),
  AnimalDetail: pageRoute<{ animalId: string }>('animals/:animalId'),
  AnimalLeave: sheetRoute<{ animalId: string }>('animals/:animalId/leave'),
  AnimalFilters: sheetRoute('filters'),
};
