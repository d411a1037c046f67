import type { ScreensOf } from '@/hooks/routing';

import type { productionRoutes } from '../routes';

export const productionScreens: ScreensOf<typeof productionRoutes> = {};
