import { BandHeading } from '@/components/BandHeading';
import { BandPill } from '@/components/BandPill';
import { Cluster } from '@/components/Cluster';
import type { StoredCustomer } from '@/data/customers/reads';
import { useContact } from '@/hooks/useContact';
import { useFormat } from '@/hooks/useFormat';

export function CustomerBand({ customer }: { customer: StoredCustomer }) {
  const { name, address, routeDay, taxId, contactName, phone, email } = customer;
  const format = useFormat();
  const contact = useContact();
  const route = routeDay ? `${format.routeDay(routeDay)} route` : 'No route day';

  return (
    <>
      <BandHeading
        overline={taxId ? `${route} · ${taxId}` : route}
        title={name}
        subtitle={address}
      />
      <Cluster>
        {contactName ? <BandPill icon="user" label={contactName} /> : null}
        {phone ? <BandPill icon="phone" label={phone} onPress={() => contact.call(phone)} /> : null}
        {email ? <BandPill icon="mail" label={email} onPress={() => contact.email(email)} /> : null}
        {!contactName && !phone && !email && <BandPill icon="user" label="No contact details" />}
      </Cluster>
    </>
  );
}
