import { CustomersScreen } from '@/features/customers/CustomersScreen';

export default function CustomersRoute() {
  return <CustomersScreen />;
}
