import { router } from 'expo-router';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { ErrorState } from '@/components/ErrorState';
import { FloatingButton } from '@/components/FloatingButton';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';

import { DayList } from './components/DayList';
import { WeekStrip } from './components/WeekStrip';
import { useDay } from './useDay';

export function TasksScreen() {
  const format = useFormat();
  const { DatePicker } = useDevices();
  const { day, showDay, read } = useDay();
  const [isPickingDay, setIsPickingDay] = useState(false);

  function renderList() {
    if (read.error) return <ErrorState title="The tasks could not be read" onRetry={read.retry} />;
    if (!read.data) return <LoadingState label="Loading tasks" />;
    return <DayList day={read.data.day} tasks={read.data.tasks} onShowDay={showDay} />;
  }

  return (
    <>
      <Screen
        title="Tasks"
        subtitle={format.monthAndYear(day)}
        actions={
          <>
            <BandAction
              icon="search"
              label="Search tasks"
              onPress={() => router.navigate('/tasks/search')}
            />
            <BandAction icon="calendar" label="Pick a date" onPress={() => setIsPickingDay(true)} />
          </>
        }
        band={<WeekStrip day={day} busyDays={read.data?.busyDays ?? []} onShowDay={showDay} />}
        floating={
          <FloatingButton
            icon="plus"
            label="New task"
            onPress={() => router.navigate({ pathname: '/tasks/new', params: { dueDate: day } })}
          />
        }
      >
        {renderList()}
      </Screen>
      {isPickingDay && (
        <DatePicker
          value={day}
          onPick={(date) => {
            setIsPickingDay(false);
            showDay(date);
          }}
          onCancel={() => setIsPickingDay(false)}
        />
      )}
    </>
  );
}
