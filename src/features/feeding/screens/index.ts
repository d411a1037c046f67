import type { ScreensOf } from '@/hooks/routing';

import type { feedingRoutes } from '../routes';
import { FeedFormScreen } from './FeedFormScreen';
import { FeedingScreen } from './FeedingScreen';
import { FeedLibraryScreen } from './FeedLibraryScreen';
import { RationFormScreen } from './RationFormScreen';
import { TargetFormScreen } from './TargetFormScreen';
import { TrialScreen } from './TrialScreen';

export const feedingScreens: ScreensOf<typeof feedingRoutes> = {
  Feeding: () => FeedingScreen,
  RationForm: () => RationFormScreen,
  TargetForm: () => TargetFormScreen,
  RationTrial: () => TrialScreen,
  FeedLibrary: () => FeedLibraryScreen,
  FeedForm: () => FeedFormScreen,
};
