import { CashScreen } from '@/features/cash/CashScreen';

export default function CashRoute() {
  return <CashScreen />;
}
