import { Toast } from '@/components/Toast';
import { useNotices } from '@/hooks/useNotices';

export function NoticeToast() {
  const { notice } = useNotices();

  return <Toast message={notice?.text ?? null} tone={notice?.tone === 'error' ? 'bad' : 'good'} />;
}
