import type { TaskState } from '../contracts';

export const TASK_STATE_LABELS: Record<TaskState, string> = {
  open: 'Open',
  done: 'Done',
  notDone: 'Not done',
};
