import { Toast } from '@/components/Toast';
import { useNotices } from '@/hooks/useNotices';

export function NoticeToast() {
  const { notice } = useNotices();
  if (!notice) return null;

  return <Toast message={notice.text} tone={notice.tone === 'error' ? 'bad' : 'good'} />;
}
