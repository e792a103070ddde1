import type { DescriptionContext } from '../domain/outbox/descriptions';
import { selectActiveOrgId, selectWorkspace } from '../store/selectors';
import { useAppSelector } from './useStore';
import { useToday } from './useToday';

export function useDescriptionContext(orgId: string): DescriptionContext {
  const today = useToday();
  const workspace = useAppSelector((state) =>
    orgId === selectActiveOrgId(state) ? selectWorkspace(state) : state.caches[orgId],
  );
  return { workspace, today };
}
