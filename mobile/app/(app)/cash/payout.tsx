import { NewEntryScreen } from '@/features/cash/NewEntryScreen';

export default function NewPayoutRoute() {
  return <NewEntryScreen direction="out" />;
}
