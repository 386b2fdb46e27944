import { DayReportScreen } from '@/features/reports/DayReportScreen';

export default function DayReportRoute() {
  return <DayReportScreen />;
}
