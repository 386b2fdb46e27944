import { useAccount } from '@/hooks/useAccount';
import { DataSetRows } from '@/widgets/sync/DataSetRows';

import { StepHeading } from './StepHeading';

export function FirstSync() {
  const { company } = useAccount();

  return (
    <>
      <StepHeading
        title="Getting your round ready"
        message={`Once this has come from ${company.name}, you can work without signal.`}
      />
      <DataSetRows />
    </>
  );
}
