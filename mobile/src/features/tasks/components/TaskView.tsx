import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useFormat } from '@/hooks/useFormat';
import { LeaveGuard } from '@/widgets/LeaveGuard';
import { NotSentBanner } from '@/widgets/sync/NotSentBanner';

import { useFinishing } from '../useFinishing';
import { useNotDoneForm } from '../useNotDoneForm';
import { useNotes } from '../useNotes';
import type { Visit } from '../useVisit';
import { Checklist } from './Checklist';
import { FinishedFooter } from './FinishedFooter';
import { LinkedTasks } from './LinkedTasks';
import { Memo } from './Memo';
import { NotDoneSheet } from './NotDoneSheet';
import { FinishedNotes, NotesField } from './Notes';
import { OutcomeBanner } from './OutcomeBanner';
import { SpareFollowUp } from './SpareFollowUp';
import { TaskBand } from './TaskBand';
import { TaskMenu } from './TaskMenu';

const UNSAVED_NOTES = {
  title: 'Leave without your latest notes?',
  message: 'What you typed last is not saved.',
};

const UNSAVED_REASON = {
  title: 'Leave without marking it not done?',
  message: 'The details that you typed will be lost.',
};

export function TaskView({ visit }: { visit: Visit }) {
  const { task, lastNote, refused } = visit;
  const format = useFormat();
  const notes = useNotes(task);
  const finishing = useFinishing(task, notes);
  const notDoneForm = useNotDoneForm(task.id, finishing.stopAsking);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOpen = task.state === 'open';

  function renderFooter() {
    if (visit.wasFinishedToday) return <FinishedFooter taskId={task.id} next={visit.next} />;
    if (!isOpen) return null;
    return (
      <>
        <FieldError message={finishing.obstacle} />
        <ButtonRow>
          <Button label="Not done" variant="negative" grow={1} onPress={finishing.askWhy} />
          <Button label="Mark done" icon="check" grow={2} onPress={finishing.markDone} />
        </ButtonRow>
      </>
    );
  }

  return (
    <>
      <ScrollScreen
        // A new state starts at the top, where the outcome is.
        key={task.state}
        scrolledTitle={task.title}
        actions={<BandAction icon="ellipsis" label="More" onPress={() => setIsMenuOpen(true)} />}
        band={<TaskBand task={task} />}
        footer={renderFooter()}
      >
        {refused && <NotSentBanner id={refused.id} reason={refused.lastError ?? ''} />}
        {task.withdrawn && (
          <Banner
            tone="info"
            icon="info"
            message="The office has taken this task off your list. What you record still reaches them."
          />
        )}
        {!isOpen && <OutcomeBanner task={task} />}
        <SpareFollowUp visit={visit} />
        <LinkedTasks original={visit.original} followUps={visit.followUps} />
        <Memo heading="From the office" text={task.instructions} />
        {task.checklist.length > 0 && (
          <Checklist task={task} pointOutMissing={finishing.wasBlocked} />
        )}
        {isOpen ? <NotesField notes={notes} /> : <FinishedNotes text={task.notes} />}
        {lastNote && (
          <Memo
            heading={`Last visit note · ${format.dayAndMonth(format.dateOf(lastNote.finishedAt))}`}
            text={lastNote.notes}
          />
        )}
      </ScrollScreen>
      {isMenuOpen && <TaskMenu task={task} onClose={() => setIsMenuOpen(false)} />}
      {finishing.isAskingWhy && (
        <NotDoneSheet visit={visit} form={notDoneForm} onClose={finishing.stopAsking} />
      )}
      <LeaveGuard
        when={isOpen && (notes.error !== null || notDoneForm.hasTypedText)}
        {...(notes.error ? UNSAVED_NOTES : UNSAVED_REASON)}
      />
    </>
  );
}
