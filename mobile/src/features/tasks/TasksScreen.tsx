import { router } from 'expo-router';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { WeekStrip } from '@/widgets/WeekStrip';
import { WhenRead } from '@/widgets/WhenRead';

import { DayList } from './components/DayList';
import { useDay } from './useDay';

export function TasksScreen() {
  const format = useFormat();
  const { DatePicker } = useDevices();
  const { day, showDay, read } = useDay();
  const [isPickingDay, setIsPickingDay] = useState(false);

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
        <WhenRead read={read} subject="The tasks">
          {read.data && <DayList day={read.data.day} tasks={read.data.tasks} onShowDay={showDay} />}
        </WhenRead>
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
