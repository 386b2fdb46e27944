import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type AdminSetting = 'printer' | 'fiscalPrinter' | 'priceMode' | 'margin' | 'pin';

/** The PIN opens every setting until the screen is left or the phone is put away. */
export function useAdminGate() {
  const [isUnlocked, setIsUnlocked] = useState(false);
  const [opened, setOpened] = useState<{ setting: AdminSetting; needsPin: boolean } | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      setIsUnlocked(false);
      // Android's print dialog also puts the app in the background, for each test page.
      setOpened((current) => (current?.setting === 'printer' ? current : null));
    });
    return () => subscription.remove();
  }, []);

  function unlock() {
    setIsUnlocked(true);
    setOpened(opened && { ...opened, needsPin: false });
  }

  return {
    isUnlocked,
    opened,
    unlock,
    open: (setting: AdminSetting) => setOpened({ setting, needsPin: !isUnlocked }),
    close: () => setOpened(null),
  };
}
