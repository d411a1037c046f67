import { pageRoute } from '@/hooks/routing';

export const scheduleRoutes = { TaskForm: pageRoute<{ taskId?: string }>('schedule/task') };
