import type { ScreensOf } from '@/hooks/routing';

import type { passportRoutes } from '../routes';

export const passportScreens: ScreensOf<typeof passportRoutes> = {};
