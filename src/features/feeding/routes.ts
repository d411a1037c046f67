import { pageRoute, type Subject } from '@/hooks/routing';

export const feedingRoutes = {
  Feeding: pageRoute<Subject>('feeding'),
  RationForm: pageRoute<Subject & { itemId?: string }>('feeding/ration'),
  TargetForm: pageRoute<Subject>('feeding/targets'),
  RationTrial: pageRoute<Subject>('feeding/try'),
  FeedLibrary: pageRoute('feeds'),
  FeedForm: pageRoute<{ feedId?: string }>('feeds/edit'),
};
