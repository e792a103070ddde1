import { useEffect } from 'react';

import { ErrorState } from '../../components/ui/ErrorState';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useServices } from '../../contexts/ServicesContext';
import { useSessionManager } from '../../contexts/SessionContext';

export function UnreadableSessionScreen() {
  const { appState } = useServices();
  const sessionManager = useSessionManager();

  // The usual cause is a launch while the keychain is locked, and it is unlocked once the app is in the foreground.
  useEffect(
    () =>
      appState.onChange((isForeground) => {
        if (isForeground) void sessionManager.restoreSession();
      }),
    [appState, sessionManager],
  );

  return (
    <ScrollScreen header={<ScreenHeader title="Spokeday" />}>
      <ErrorState
        icon="lock-closed"
        title="Your work could not be opened"
        message="Nothing has been deleted. Try again, and restart the phone if this keeps happening."
        onRetry={() => sessionManager.restoreSession()}
      />
    </ScrollScreen>
  );
}
