import { useRoute } from 'expo-router';

/** Not `useLocalSearchParams`: it decodes a second time, which spoils an ERP id such as "A%20B". */
export function useRouteParams<Params extends Record<string, string>>(): Partial<Params> {
  return useRoute().params ?? {};
}
