import type { PropsWithChildren } from 'react';

import { Toast } from '@/components/Toast';
import { useNotices } from '@/hooks/useNotices';

export function NoticeToast({ children }: PropsWithChildren) {
  const { notice, dismiss } = useNotices();

  return (
    <Toast
      message={notice?.text ?? null}
      tone={notice?.tone === 'error' ? 'bad' : 'good'}
      onDismiss={dismiss}
    >
      {children}
    </Toast>
  );
}
