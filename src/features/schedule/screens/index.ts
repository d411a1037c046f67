import type { ScreensOf } from '@/hooks/routing';

import type { scheduleRoutes } from '../routes';
import { TaskFormScreen } from './TaskFormScreen';

export const scheduleScreens: ScreensOf<typeof scheduleRoutes> = { TaskForm: () => TaskFormScreen };
