import { useIsFocused } from 'expo-router';
import { createContext, useEffect } from 'react';

type Report = (height: number) => void;

/** Tells the toast how much of the window's foot it must stay clear of. */
export const ToastClearanceContext = createContext<Report | null>(null);

/** Screens stay mounted under each other, so only the one in front may report. */
export function ToastClearance({ height, report }: { height: number; report: Report }) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) report(height);
  }, [isFocused, height, report]);

  return null;
}
