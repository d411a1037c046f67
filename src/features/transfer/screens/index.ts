import type { ScreensOf } from '@/hooks/routing';

import type { transferRoutes } from '../routes';

export const transferScreens: ScreensOf<typeof transferRoutes> = {};
