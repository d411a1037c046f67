import { pageRoute, sheetRoute } from '@/hooks/routing';

export const environmentRoutes = {
  EnvironmentLog: pageRoute<{ operationId: string }>('operations/:operationId/environment'),
  EnvironmentReading: pageRoute<{ operationId: string; readingId?: string }>(
    'operations/:operationId/environment/reading',
  ),
  EnvironmentRanges: sheetRoute<{ operationId: string }>('operations/:operationId/environment/ranges'),
};
