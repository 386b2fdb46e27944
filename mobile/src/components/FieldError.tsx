import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

interface Props {
  message: string | null | undefined;
}

export function FieldError({ message }: Props) {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="bad">
      {message}
    </Text>
  );
}
