import { useRouter } from 'expo-router';

import { BandAction } from '@/components/BandAction';

export function BackButton() {
  const router = useRouter();

  function goBack() {
    // A screen opened by a link has nothing under it.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return <BandAction icon="chevron-left" label="Back" onPress={goBack} />;
}
