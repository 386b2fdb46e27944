import { CustomerScreen } from '@/features/customers/CustomerScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function CustomerRoute() {
  const { id = '' } = useRouteParams<{ id: string }>();
  return <CustomerScreen id={id} />;
}
