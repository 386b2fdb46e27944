import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createFormat, type CalendarDate, type Format } from '@vanround/domain';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { StoredAccount } from '@/data/account/tables';
import type { Session } from '@/sync/engine';

import { useDateIn } from './useDateIn';
import { useObservable } from './useObservable';
import { useProvided } from './useProvided';

interface SessionValue {
  session: Session;
  account: StoredAccount;
  format: Format;
  today: CalendarDate;
}

const SessionContext = createContext<SessionValue | null>(null);

async function readAgain(queryClient: QueryClient): Promise<void> {
  // A read that began before the commit may have missed it. Letting it finish first, rather than
  // cancelling it, keeps screens filling while a long sync commits page after page.
  const underWay = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(underWay.map((query) => query.promise));
  await queryClient.invalidateQueries({}, { cancelRefetch: false });
}

export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  const { store, sync } = session;
  const [queryClient] = useState(() => new QueryClient());
  const account = useObservable(session.account);
  const { locale, currency, timeZone } = account.company;
  const today = useDateIn(timeZone, store.clock);
  const format = useMemo(
    () => createFormat({ locale, currency, timeZone }),
    [locale, currency, timeZone],
  );

  useEffect(() => store.onCommit(() => readAgain(queryClient)), [store, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void sync.syncNow();
      // Timers stop in the background, so an edit can't wait for its pause.
      if (appState === 'background') void sync.sendNow();
    });
    return () => subscription.remove();
  }, [sync]);

  const value = useMemo(
    () => ({ session, account, format, today }),
    [session, account, format, today],
  );

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionValue {
  return useProvided(SessionContext, 'SessionProvider');
}
