import { StockReportScreen } from '@/features/reports/StockReportScreen';

export default function StockReportRoute() {
  return <StockReportScreen />;
}
