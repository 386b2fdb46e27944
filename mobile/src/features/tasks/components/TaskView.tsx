import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { TaskDetail } from '@/data/tasks/reads';

import { useFinishing } from '../useFinishing';
import { useNotes } from '../useNotes';
import { Checklist } from './Checklist';
import { NotDoneSheet } from './NotDoneSheet';
import { FinishedNotes, NotesField } from './Notes';
import { OutcomeBanner } from './OutcomeBanner';
import { TaskBand } from './TaskBand';

export function TaskView({ task }: { task: TaskDetail }) {
  const notes = useNotes(task);
  const finishing = useFinishing(task, notes);
  const isOpen = task.state === 'open';

  const footer = isOpen && (
    <>
      <FieldError message={finishing.obstacle} />
      <ButtonRow>
        <Button label="Not done" variant="negative" grow={1} onPress={finishing.askWhy} />
        <Button label="Mark done" icon="check" grow={2} onPress={finishing.markDone} />
      </ButtonRow>
    </>
  );

  return (
    <>
      <ScrollScreen
        key={task.state}
        scrolledTitle={task.title}
        band={<TaskBand task={task} />}
        footer={footer}
      >
        {task.withdrawn && (
          <Banner
            tone="info"
            icon="info"
            message="The office has taken this task off your list. What you record still reaches them."
          />
        )}
        {!isOpen && <OutcomeBanner task={task} />}
        {task.checklist.length > 0 && (
          <Checklist task={task} pointOutMissing={finishing.wasBlocked} />
        )}
        {isOpen ? <NotesField notes={notes} /> : <FinishedNotes text={task.notes} />}
      </ScrollScreen>
      {finishing.isAskingWhy && <NotDoneSheet task={task} onClose={finishing.stopAsking} />}
    </>
  );
}
