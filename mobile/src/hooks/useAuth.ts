import { useApp } from './AppProvider';
import { useObservable } from './useObservable';

export function useAuth() {
  const { state, signIn, signOut } = useApp().engine;
  return { state: useObservable(state), signIn, signOut };
}
