import type { ScreensOf } from '@/hooks/routing';

import type { feedingRoutes } from '../routes';

export const feedingScreens: ScreensOf<typeof feedingRoutes> = {};
