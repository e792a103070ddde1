import type { Organization } from '../domain/types';
import { selectActiveOrganization, selectWorkspace } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Returns the active organization, with settings that are not sent yet. For routes that exist only while one is active. */
export function useOrganization(): Organization {
  const organization = useAppSelector(
    (state) => selectWorkspace(state)?.organization ?? selectActiveOrganization(state),
  );
  if (!organization) throw new Error('useOrganization needs an active organization');
  return organization;
}
