import type { ScreensOf } from '@/hooks/routing';

import type { groupRoutes } from '../routes';

export const groupScreens: ScreensOf<typeof groupRoutes> = {};
