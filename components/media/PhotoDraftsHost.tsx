import { type ReactNode, useEffect, useMemo } from 'react';

import { PhotoDraftsProvider } from '../../contexts/PhotoDraftsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { PhotoDrafts } from '../../store/photos/PhotoDrafts';
import { reportRecovery } from './reportRecovery';

interface PhotoDraftsHostProps {
  children: ReactNode;
}

/** Provides the session's photo drafts, and recovers those of the previous run. */
export function PhotoDraftsHost({ children }: PhotoDraftsHostProps) {
  const services = useServices();
  const session = useSession();
  const photoDrafts = useMemo(() => new PhotoDrafts(session, services), [session, services]);

  useEffect(() => {
    let isSessionOpen = true;
    // A revoked session closes its storage during the recovery, which is no fault of the phone.
    void reportRecovery(photoDrafts.recoverDrafts().catch((error) => (isSessionOpen ? Promise.reject(error) : [])));
    return () => {
      isSessionOpen = false;
    };
  }, [photoDrafts]);

  return <PhotoDraftsProvider value={photoDrafts}>{children}</PhotoDraftsProvider>;
}
