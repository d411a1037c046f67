import { pageRoute, sheetRoute, type Subject } from '@/hooks/routing';

export const feedingRoutes = {
  Feeding: pageRoute<Subject>('feeding'),
  RationForm: pageRoute<Subject & { itemId?: string }>('feeding/ration'),
  TargetForm: pageRoute<Subject>('feeding/targets'),
  RationTrial: pageRoute<Subject>('feeding/try'),
  FeedingLog: pageRoute<Subject>('feeding/log'),
  MealEntry: sheetRoute<Subject & { mealId?: string }>('feeding/meal'),
  FeedLibrary: pageRoute('feeds'),
  FeedForm: pageRoute<{ feedId?: string }>('feeds/edit'),
};
