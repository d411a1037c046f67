import type { ScreensOf } from '@/hooks/routing';

import type { passportRoutes } from '../routes';
import { PassportScreen } from './PassportScreen';

export const passportScreens: ScreensOf<typeof passportRoutes> = { Passport: () => PassportScreen };
