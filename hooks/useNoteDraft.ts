import { useCallback, useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import { describeJobSubject } from '../domain/outbox/subject';
import { selectWorkspace } from '../store/selectors';
import type { Session } from '../store/session/session';
import { type NoteDraft, removeNoteDraft, saveNoteDraft } from '../store/slices/drafts';
import { useAppDispatch } from './useStore';

function getInitialDraft({ services, store }: Session, jobId: string): NoteDraft {
  const state = store.getState();
  const workspace = selectWorkspace(state);
  if (!workspace) throw new Error('useNoteDraft needs the workspace of an active organization');
  return {
    kind: 'internal',
    body: '',
    orgId: workspace.organization.id,
    subject: describeJobSubject(jobId, workspace),
    createdAt: new Date(services.clock.getTime()).toISOString(),
    ...state.drafts.notesByJobId[jobId],
  };
}

/** `initialDraft` is the job's stored draft at the time of mounting, or an empty one. */
export function useNoteDraft(jobId: string) {
  const session = useSession();
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(() => getInitialDraft(session, jobId));

  const saveDraft = useCallback(
    (values: Pick<NoteDraft, 'kind' | 'body'>) =>
      dispatch(saveNoteDraft({ jobId, draft: { ...initialDraft, ...values } })),
    [dispatch, jobId, initialDraft],
  );
  const removeDraft = useCallback(() => dispatch(removeNoteDraft(jobId)), [dispatch, jobId]);

  return { initialDraft, saveDraft, removeDraft };
}
