import type { ScreensOf } from '@/hooks/routing';

import type { syncRoutes } from '../routes';

export const syncScreens: ScreensOf<typeof syncRoutes> = {};
