import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { Customer } from '../../domain/types';
import { useJobActions } from '../../hooks/useJobActions';
import { PendingIcon } from '../sync/PendingIcon';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';
import { showToast } from '../ui/Toast';

interface ContactCardProps {
  customer: Customer;
}

export function ContactCard({ customer }: ContactCardProps) {
  const { id, name, phone, email, address, lat } = customer;
  const { links } = useServices();
  const { callCustomer, openDirections } = useJobActions();

  async function openEmail(recipient: string) {
    if (await links.openEmail(recipient)) return;
    showToast({ variant: 'error', message: 'No mail app could be opened', detail: recipient });
  }

  return (
    <ListGroup>
      <View style={styles.header}>
        <Avatar name={name} size={56} />
        <View style={styles.name}>
          <Text role="heading" variant="cardTitle" selectable>
            {name}
          </Text>
          {!phone && !email && !address && (
            <Text variant="detail" color="textSecondary">
              No contact details yet
            </Text>
          )}
        </View>
        <PendingIcon entityId={id} />
      </View>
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
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  name: { flex: 1 },
});
