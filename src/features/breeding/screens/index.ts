import type { ScreensOf } from '@/hooks/routing';

import type { breedingRoutes } from '../routes';

export const breedingScreens: ScreensOf<typeof breedingRoutes> = {};
