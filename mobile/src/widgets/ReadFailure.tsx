import { Banner } from '@/components/Banner';
import type { Read } from '@/hooks/useRead';

/** Stands in for one section, so that the rest of the screen stays usable. */
export function ReadFailure({ read, subject }: { read: Read<unknown>; subject: string }) {
  return (
    <Banner
      tone="bad"
      icon="triangle-alert"
      message={`${subject} could not be read`}
      action={{ label: 'Try again', onPress: read.retry }}
    />
  );
}
