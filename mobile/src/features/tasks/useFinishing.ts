import { missingSteps, type Task } from '@vanround/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { markDone } from '@/data/tasks/markDone';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import type { Notes } from './useNotes';

function describeMissingSteps({ checklist }: Task): string | null {
  const missing = missingSteps(checklist);
  const [first] = missing;
  if (!first) return null;
  if (missing.length === 1) return `Tick the required step first: ${first.label}`;
  return `Tick the ${missing.length} required steps first`;
}

/** The two ways to finish a task, and what stands in their way. */
export function useFinishing(task: Task, notes: Notes) {
  const store = useStore();
  const [wasBlocked, setWasBlocked] = useState(false);
  const [isAskingWhy, setIsAskingWhy] = useState(false);

  // A finished task is read-only, so notes that aren't stored by then never would be.
  async function storeNotes(): Promise<boolean> {
    return notes.error === null || notes.save(notes.text);
  }

  const done = useAction(async () => {
    if (!(await storeNotes())) return;
    const result = await markDone(store, task.id);
    setWasBlocked(result === 'stepsMissing');
    if (result === 'saved') AccessibilityInfo.announceForAccessibility('Marked done');
  });

  const notDone = useAction(async () => setIsAskingWhy(await storeNotes()));

  function findObstacle(): string | null {
    if (notes.error) return 'Your notes must be saved before you finish';
    return wasBlocked ? describeMissingSteps(task) : null;
  }

  return {
    markDone: done.run,
    askWhy: notDone.run,
    stopAsking: () => setIsAskingWhy(false),
    isAskingWhy,
    wasBlocked,
    obstacle: findObstacle(),
  };
}
