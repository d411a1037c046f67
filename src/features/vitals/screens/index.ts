import type { ScreensOf } from '@/hooks/routing';

import type { vitalRoutes } from '../routes';
import { VitalsScreen } from './VitalsScreen';
import { VitalsSheet } from './VitalsSheet';

export const vitalScreens: ScreensOf<typeof vitalRoutes> = {
  Vitals: () => VitalsScreen,
  VitalsEntry: () => VitalsSheet,
};
