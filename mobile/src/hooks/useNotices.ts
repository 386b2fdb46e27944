import { useApp } from './AppProvider';
import { useObservable } from './useObservable';

export function useNotices() {
  const { current, show, dismiss } = useApp().notices;
  return { notice: useObservable(current), show, dismiss };
}
