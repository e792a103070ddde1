import { View } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectIsPending } from '../../store/selectors';
import { Icon } from '../ui/Icon';

interface PendingIconProps {
  /** The id of a job, customer, template or note. */
  entityId: string;
}

/** Shown while the entity has a change that the server has not confirmed. */
export function PendingIcon({ entityId }: PendingIconProps) {
  const isPending = useAppSelector((state) => selectIsPending(state, entityId));
  if (!isPending) return null;
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <Icon name="cloud-upload-outline" color="warning" />
    </View>
  );
}
