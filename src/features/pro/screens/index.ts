import type { ScreensOf } from '@/hooks/routing';

import type { proRoutes } from '../routes';
import { PaywallScreen } from './PaywallScreen';

export const proScreens: ScreensOf<typeof proRoutes> = { Paywall: () => PaywallScreen };
