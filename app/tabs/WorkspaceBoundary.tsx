import type { ReactNode } from 'react';

import { ErrorState } from '../../components/ui/ErrorState';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useSession } from '../../contexts/SessionContext';
import { getErrorMessage } from '../../domain/errorMessages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectSyncError, selectWorkspace } from '../../store/selectors';
import { TabHeader } from './TabHeader';

interface WorkspaceBoundaryProps {
  title: string;
  children: ReactNode;
}

/** Renders `children` once the active organization's workspace is loaded, and a skeleton or an error until then. */
export function WorkspaceBoundary({ title, children }: WorkspaceBoundaryProps) {
  const { sync } = useSession();
  const hasWorkspace = useAppSelector((state) => selectWorkspace(state) !== undefined);
  const errorCode = useAppSelector(selectSyncError);
  const [retrySync, isRetrying] = useAsyncAction(() => sync.syncNow());

  if (hasWorkspace) return children;
  return (
    <ScrollScreen header={<TabHeader title={title} />}>
      {errorCode ? (
        <ErrorState
          title="Jobs could not be loaded"
          message={getErrorMessage(errorCode)}
          isRetrying={isRetrying}
          onRetry={retrySync}
        />
      ) : (
        <SkeletonList label="Loading jobs" variant="cards" />
      )}
    </ScrollScreen>
  );
}
