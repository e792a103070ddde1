import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsJobDeleted } from '../../store/selectors';

interface MissingJobScreenProps {
  jobId: string;
  /** Unsaved input that the user can still copy. */
  children?: ReactNode;
}

/** Replaces the screen of a job that was deleted, whose creation was rejected, or that a new snapshot left out. */
export function MissingJobScreen({ jobId, children }: MissingJobScreenProps) {
  const navigation = useNavigation();
  const isDeleted = useAppSelector((state) => selectIsJobDeleted(state, jobId));
  return (
    <ScrollScreen header={<ScreenHeader title="Job" onBack={navigation.goBack} />}>
      {children}
      <EmptyState
        icon={isDeleted ? 'trash' : 'help'}
        title={isDeleted ? 'This job was deleted' : 'This job is no longer on this phone'}
        message="Any of your changes to it that were not sent are kept in Sync status."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
