import { StockScreen } from '@/features/stock/StockScreen';

export default function StockRoute() {
  return <StockScreen />;
}
