import { SettlementsScreen } from '@/features/reports/SettlementsScreen';

export default function SettlementsRoute() {
  return <SettlementsScreen />;
}
