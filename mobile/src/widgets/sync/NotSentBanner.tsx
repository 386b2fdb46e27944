import { Banner } from '@/components/Banner';
import { useAction } from '@/hooks/useAction';
import { useSync } from '@/hooks/useSync';

export function NotSentBanner({ id, reason }: { id: string; reason: string }) {
  const sync = useSync();
  const retry = useAction(() => sync.retryItem(id));

  return (
    <Banner
      tone="bad"
      icon="triangle-alert"
      title="Not sent"
      message={reason}
      action={{ label: 'Retry', onPress: retry.run }}
    />
  );
}
