import { EmptyState } from '@/components/EmptyState';

interface Props {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Try again. If it keeps happening, close the app and open it again.',
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon="triangle-alert"
      tone="bad"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}
