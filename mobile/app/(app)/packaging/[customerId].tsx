import { PackagingScreen } from '@/features/packaging/PackagingScreen';
import { useRouteParams } from '@/hooks/useRouteParams';

export default function PackagingRoute() {
  const { customerId = '' } = useRouteParams<{ customerId: string }>();
  return <PackagingScreen customerId={customerId} />;
}
