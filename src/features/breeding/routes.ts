import { pageRoute } from '@/hooks/routing';

export const breedingRoutes = {
  Breeding: pageRoute<{ animalId: string }>('animals/:animalId/breeding'),
  BreedingForm: pageRoute<{ animalId: string; eventId?: string }>('animals/:animalId/breeding/entry'),
  OffspringForm: pageRoute<{ eventId: string }>('breeding/:eventId/offspring'),
  Pedigree: pageRoute<{ animalId: string }>('animals/:animalId/pedigree'),
};
