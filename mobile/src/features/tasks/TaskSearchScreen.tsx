import { useState } from 'react';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { searchTasks } from '@/data/tasks/lists';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';
import { WhenRead } from '@/widgets/WhenRead';

import { TaskCard } from './components/TaskCard';

export function TaskSearchScreen() {
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const { limit, readPast } = usePaging(query);
  const read = useRead(['taskSearch', query, limit], async (db) =>
    query ? searchTasks(db, { query, limit }) : null,
  );
  const found = read.data ?? [];

  const nothingFound = read.data ? (
    <EmptyState
      icon="search-x"
      title="No task matches"
      message="Check the spelling, or try fewer words."
    />
  ) : (
    <EmptyState
      icon="search"
      title="Find a task on any day"
      message="Type part of its title or of the customer’s name."
    />
  );

  return (
    <Screen title="Search tasks" subtitle="All dates">
      <CardList
        header={
          <SearchField
            label="Search tasks"
            placeholder="Title or customer"
            value={typed}
            onChangeText={setTyped}
            autoFocus
          />
        }
        sections={[
          {
            key: 'open',
            heading: { icon: 'clock', tone: 'waiting', title: 'Open' },
            data: found.filter((task) => task.state === 'open'),
          },
          {
            key: 'finished',
            heading: { icon: 'circle-check', tone: 'good', title: 'Finished' },
            data: found.filter((task) => task.state !== 'open'),
          },
        ]}
        keyOf={(task) => task.id}
        renderItem={(task) => <TaskCard task={task} mark="dueDate" />}
        empty={
          <WhenRead read={read} subject="The tasks">
            {nothingFound}
          </WhenRead>
        }
        onEndReached={() => readPast(found.length)}
      />
    </Screen>
  );
}
