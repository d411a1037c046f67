import type { ScreensOf } from '@/hooks/routing';

import type { breedingRoutes } from '../routes';
import { BreedingFormScreen } from './BreedingFormScreen';
import { BreedingScreen } from './BreedingScreen';
import { OffspringFormScreen } from './OffspringFormScreen';
import { PedigreeScreen } from './PedigreeScreen';

export const breedingScreens: ScreensOf<typeof breedingRoutes> = {
  Breeding: () => BreedingScreen,
  BreedingForm: () => BreedingFormScreen,
  OffspringForm: () => OffspringFormScreen,
  Pedigree: () => PedigreeScreen,
};
