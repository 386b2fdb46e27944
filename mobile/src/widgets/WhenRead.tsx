import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import type { Read } from '@/hooks/useRead';

interface Props {
  read: Read<unknown>;
  subject: string;
  children?: ReactNode;
}

/** The loading and error states of a read. Its children are what to show if the read found nothing. */
export function WhenRead({ read, subject, children }: Props) {
  if (read.error) return <ErrorState title={`${subject} could not be read`} onRetry={read.retry} />;
  if (read.data === undefined) return <LoadingState label={`Loading ${subject.toLowerCase()}`} />;
  return children;
}
