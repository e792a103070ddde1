import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { hasAddressOrPin } from '../../domain/map/coordinates';
import type { Customer, Job } from '../../domain/types';
import { useJobActions } from '../../hooks/useJobActions';
import { useCustomer } from '../../hooks/useStore';
import type { Destination } from '../../services/types';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/theme';
import { ScheduleRow } from './ScheduleRow';

/** The header can truncate a longer description on a narrow phone, so the card repeats it in full. */
const MAX_HEADER_BIKE_LENGTH = 24;

function ContactRow({ jobId, customer }: { jobId: string; customer: Customer }) {
  const { navigate } = useNavigation();
  const { callCustomer } = useJobActions();
  const { id: customerId, name, phone, email } = customer;

  return (
    <View style={styles.row}>
      <Pressable
        accessibilityHint="Opens the customer"
        onPress={() => navigate('CustomerDetail', { customerId })}
        style={styles.contact}
      >
        <Text variant="cardTitle">
          {name} <Icon name="chevron-forward" size={14} color="textSecondary" />
        </Text>
        <Text variant="detail" color="textSecondary">
          {phone || 'No phone number'}
        </Text>
        {email ? (
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {email}
          </Text>
        ) : null}
      </Pressable>
      {phone ? (
        <>
          <IconButton icon="chatbubble" label="Text" onPress={() => navigate('TextCustomer', { jobId, customerId })} />
          <IconButton icon="call" label="Call" onPress={() => callCustomer(phone)} />
        </>
      ) : null}
    </View>
  );
}

function AddressRow({ destination }: { destination: Destination }) {
  const { openDirections } = useJobActions();
  return (
    <View style={styles.row}>
      <Icon name="location-outline" size={16} color="textSecondary" />
      <Text selectable variant="detail" color="textSecondary" style={styles.detail}>
        {destination.address || 'Pinned on the map'}
      </Text>
      <IconButton icon="navigate" label="Directions" onPress={() => openDirections(destination)} />
    </View>
  );
}

function BikeRow({ bike }: { bike: string }) {
  return (
    <View style={styles.row}>
      <Icon name="bicycle-outline" size={16} color="textSecondary" />
      <Text selectable variant="detail" color="textSecondary" style={styles.detail}>
        {bike}
      </Text>
    </View>
  );
}

interface CustomerCardProps {
  job: Job;
}

export function CustomerCard({ job }: CustomerCardProps) {
  const customer = useCustomer(job.customerId);
  const destination = hasAddressOrPin(job) ? job : customer;
  return (
    <ListGroup>
      <View style={styles.customer}>
        {customer && <ContactRow jobId={job.id} customer={customer} />}
        {destination && hasAddressOrPin(destination) && <AddressRow destination={destination} />}
        {job.bike.length > MAX_HEADER_BIKE_LENGTH && <BikeRow bike={job.bike} />}
      </View>
      <ScheduleRow job={job} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  customer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  contact: { flex: 1, minHeight: sizes.touchTarget },
  detail: { flex: 1 },
});
