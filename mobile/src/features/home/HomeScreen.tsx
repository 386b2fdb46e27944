import { Logo } from '@/components/Logo';
import { ScrollScreen } from '@/components/ScrollScreen';
import { readOutbox } from '@/data/outbox/reads';
import { useRead } from '@/hooks/useRead';
import { useSync } from '@/hooks/useSync';
import { RejectionsBanner } from '@/widgets/documents/RejectionsBanner';

import { DayHeading } from './components/DayHeading';
import { HomeTiles } from './components/HomeTiles';
import { LastSyncPill } from './components/LastSyncPill';
import { TodayTasksCard } from './components/TodayTasksCard';
import { UnsentBanner } from './components/UnsentBanner';
import { VanFigures } from './components/VanFigures';

export function HomeScreen() {
  const sync = useSync();
  const outbox = useRead(['outbox'], (db) => readOutbox(db)).data;

  return (
    <ScrollScreen
      title="Vanround"
      leading={<Logo size={34} />}
      actions={<LastSyncPill />}
      band={
        <>
          <DayHeading />
          <VanFigures />
        </>
      }
      onRefresh={sync.syncNow}
    >
      {outbox && <UnsentBanner outbox={outbox} />}
      <RejectionsBanner />
      <TodayTasksCard />
      <HomeTiles unsent={outbox?.length} />
    </ScrollScreen>
  );
}
