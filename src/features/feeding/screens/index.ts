import type { ScreensOf } from '@/hooks/routing';

import type { feedingRoutes } from '../routes';
import { FeedFormScreen } from './FeedFormScreen';
import { FeedingScreen } from './FeedingScreen';
import { FeedLibraryScreen } from './FeedLibraryScreen';
import { RationFormScreen } from './RationFormScreen';
import { TargetFormScreen } from './TargetFormScreen';

export const feedingScreens: ScreensOf<typeof feedingRoutes> = {
  Feeding: () => FeedingScreen,
  RationForm: () => RationFormScreen,
  TargetForm: () => TargetFormScreen,
  FeedLibrary: () => FeedLibraryScreen,
  FeedForm: () => FeedFormScreen,
};
