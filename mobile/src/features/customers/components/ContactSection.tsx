import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import type { StoredCustomer } from '@/data/customers/reads';
import { useContact } from '@/hooks/useContact';

export function ContactSection({ customer }: { customer: StoredCustomer }) {
  const { contactName, phone, email } = customer;
  const contact = useContact();

  return (
    <>
      <SectionHeading icon="user" title="Contact" />
      <RowGroup>
        {contactName ? (
          <Row
            leading={<Plate icon="user" tone="neutral" />}
            title={contactName}
            subtitle="Who to ask for"
          />
        ) : null}
        {phone ? (
          <Row
            leading={<Plate icon="phone" />}
            title={phone}
            subtitle="Phone"
            onPress={() => contact.call(phone)}
          />
        ) : null}
        {email ? (
          <Row
            leading={<Plate icon="mail" />}
            title={email}
            subtitle="Email"
            onPress={() => contact.email(email)}
          />
        ) : null}
        {!contactName && !phone && !email && (
          <Row
            leading={<Plate icon="user" tone="neutral" />}
            title="No contact details"
            subtitle="The office can add a name, phone and email"
          />
        )}
      </RowGroup>
    </>
  );
}
