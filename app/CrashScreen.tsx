import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '../components/ui/ErrorState';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollScreen } from '../components/ui/ScrollScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollScreen header={<ScreenHeader title="Spokeday" />}>
      <ErrorState
        icon="build"
        title="This screen stopped working"
        message="Everything you saved is safe on this phone, and keeps syncing."
        onRetry={resetErrorBoundary}
      />
    </ScrollScreen>
  );
}
