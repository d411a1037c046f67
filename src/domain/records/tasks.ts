import * as z from 'zod/mini';

import * as field from './fields';

const task = z.object({
  ...field.subject,
  title: field.text(120),
  dueAt: field.wallTime(),
  repeat: z._default(field.choice(['none', 'daily', 'weekly', 'monthly', 'yearly']), 'none'),
  status: z._default(field.choice(['open', 'done']), 'open'),
  sourceEventId: field.link(),
});

export const taskKinds = { task: field.recordKind(task) };
