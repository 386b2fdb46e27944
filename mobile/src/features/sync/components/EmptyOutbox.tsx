import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';

export function EmptyOutbox() {
  return (
    <>
      <SectionHeading icon="cloud-upload" title="Outbox" detail={0} />
      <RowGroup>
        <Row
          leading={<Plate icon="cloud-check" tone="good" />}
          title="Everything is sent"
          subtitle="Work done without signal waits here"
        />
      </RowGroup>
    </>
  );
}
