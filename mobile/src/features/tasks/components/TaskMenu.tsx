import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { TaskDetail } from '@/data/tasks/reads';
import { openNewTask } from '@/widgets/tasks/openNewTask';

import { openPlan } from '../openPlan';

function menuItems({ planId, planName, customer }: TaskDetail): MenuItem[] {
  const items: MenuItem[] = [];
  if (planId && planName) {
    items.push({
      icon: 'route',
      label: 'See the whole plan',
      description: planName,
      onPress: () => openPlan(planId),
    });
  }
  items.push({
    icon: 'plus',
    label: 'New task',
    description: customer ? `For ${customer.name}` : undefined,
    onPress: () => openNewTask(customer?.id),
  });
  return items;
}

export function TaskMenu({ task, onClose }: { task: TaskDetail; onClose: () => void }) {
  return (
    <MenuSheet
      title={task.title}
      subtitle={task.customer?.address}
      items={menuItems(task)}
      onClose={onClose}
    />
  );
}
