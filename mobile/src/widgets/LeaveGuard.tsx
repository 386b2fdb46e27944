import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';

interface Props {
  when: boolean;
  title: string;
  message: string;
  onDiscard?: () => void;
}

/** Asks before Back, Android's button or a swipe loses what was typed. Render it after the screen. */
export function LeaveGuard({ when, title, message, onDiscard }: Props) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  usePreventRemove(when, ({ data }) => setHeldBack(data.action));

  if (!heldBack) return null;
  return (
    <ConfirmSheet
      title={title}
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onConfirm={() => {
        setHeldBack(null);
        onDiscard?.();
        navigation.dispatch(heldBack);
      }}
      onClose={() => setHeldBack(null)}
    />
  );
}
