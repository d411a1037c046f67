import type { ScreensOf } from '@/hooks/routing';

import type { environmentRoutes } from '../routes';

export const environmentScreens: ScreensOf<typeof environmentRoutes> = {};
