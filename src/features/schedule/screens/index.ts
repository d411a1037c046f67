import type { ScreensOf } from '@/hooks/routing';

import type { scheduleRoutes } from '../routes';

export const scheduleScreens: ScreensOf<typeof scheduleRoutes> = {};
