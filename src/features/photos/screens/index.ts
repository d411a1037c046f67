import type { ScreensOf } from '@/hooks/routing';

import type { photoRoutes } from '../routes';

export const photoScreens: ScreensOf<typeof photoRoutes> = {};
