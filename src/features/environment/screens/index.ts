import type { ScreensOf } from '@/hooks/routing';

import type { environmentRoutes } from '../routes';
import { EnvironmentScreen } from './EnvironmentScreen';
import { RangesSheet } from './RangesSheet';
import { ReadingFormScreen } from './ReadingFormScreen';

export const environmentScreens: ScreensOf<typeof environmentRoutes> = {
  EnvironmentLog: () => EnvironmentScreen,
  EnvironmentReading: () => ReadingFormScreen,
  EnvironmentRanges: () => RangesSheet,
};
