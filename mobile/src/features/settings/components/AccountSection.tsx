import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { ValueRow } from '@/components/ValueRow';
import { useAccount } from '@/hooks/useAccount';
import { useVanName } from '@/hooks/useVanName';
import { initialsOf } from '@/utils/initialsOf';

export function AccountSection() {
  const { user, company } = useAccount();
  const vanName = useVanName();

  return (
    <>
      <SectionHeading icon="user" title="Account" />
      <RowGroup>
        <Row
          leading={<Plate text={initialsOf(user.name)} size="avatar" />}
          title={user.name}
          subtitle={`Signed in as ${user.username}`}
        />
        <ValueRow label="Company" value={company.name} />
        <ValueRow label="Company code" value={user.companyCode} />
        <ValueRow label="Warehouse" value={vanName} />
      </RowGroup>
    </>
  );
}
