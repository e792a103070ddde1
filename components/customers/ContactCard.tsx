import { useServices } from '../../contexts/ServicesContext';
import type { Customer } from '../../domain/types';
import { useJobActions } from '../../hooks/useJobActions';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/Toast';

interface ContactCardProps {
  customer: Customer;
}

export function ContactCard({ customer }: ContactCardProps) {
  const { phone, email, address, lat } = customer;
  const { links } = useServices();
  const { callCustomer, openDirections } = useJobActions();

  async function openEmail(recipient: string) {
    if (await links.openEmail(recipient)) return;
    showToast({ variant: 'error', message: 'No mail app could be opened', detail: recipient });
  }

  return (
    <ListGroup>
      {phone !== '' && (
        <ListRow
          title={phone}
          subtitle="Phone"
          trailing={<IconButton icon="call" label="Call" onPress={() => callCustomer(phone)} />}
        />
      )}
      {email !== null && (
        <ListRow
          title={email}
          subtitle="Email"
          trailing={<IconButton icon="mail" label="Write email" onPress={() => openEmail(email)} />}
        />
      )}
      {address !== '' && (
        <ListRow
          title={address}
          subtitle={lat === null ? 'Address · not on the map' : 'Address'}
          trailing={<IconButton icon="navigate" label="Directions" onPress={() => openDirections(customer)} />}
        />
      )}
      {phone === '' && email === null && address === '' && (
        <ListRow title="No contact details" subtitle="A manager can add a phone number, email or address." />
      )}
    </ListGroup>
  );
}
