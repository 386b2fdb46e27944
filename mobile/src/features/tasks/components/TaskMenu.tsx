import { router } from 'expo-router';

import { MenuSheet, type MenuItem } from '@/components/MenuSheet';
import type { TaskDetail } from '@/data/tasks/reads';

function menuItems({ planId, planName, customer }: TaskDetail): MenuItem[] {
  const items: MenuItem[] = [];
  if (planId && planName) {
    items.push({
      icon: 'route',
      label: 'See the whole plan',
      description: planName,
      onPress: () => router.navigate({ pathname: '/plans/[id]', params: { id: planId } }),
    });
  }
  items.push({
    icon: 'plus',
    label: 'New task',
    description: customer ? `For ${customer.name}` : undefined,
    onPress: () =>
      router.navigate({ pathname: '/tasks/new', params: { customerId: customer?.id } }),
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
