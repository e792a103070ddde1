import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { PhotoAccessDenied } from '../../components/media/PhotoAccessDenied';
import { PhotoDraftCard } from '../../components/media/PhotoDraftCard';
import { PhotoSourceButtons } from '../../components/media/PhotoSourceButtons';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { showToast } from '../../components/ui/Toast';
import { LIMITS } from '../../constants/rules.generated';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { describeJobSubject } from '../../domain/outbox/subject';
import type { CaptureTarget, PhotoDraft } from '../../domain/photos';
import { formatCount } from '../../domain/text';
import { useConfirmation } from '../../hooks/useConfirmation';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { useJob } from '../../hooks/useStore';
import type { DialogRequest } from '../../services/types';
import type { RootState } from '../../store/createStore';
import { selectWorkspace } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';
import { MissingJobScreen } from './MissingJobScreen';

const JOB_LIMIT_MESSAGE = `A job holds up to ${LIMITS.MAX_PHOTOS_PER_JOB} photos.`;
const ACTION_LIMIT_MESSAGE = `You can add ${LIMITS.MAX_PHOTOS_PER_ACTION} photos at a time. Add these, then take more.`;
const REMOVE_CONFIRMATION = {
  title: 'Remove this photo?',
  message: 'It will not be added to the job.',
  confirmLabel: 'Remove',
};

function buildCaptureTarget(state: RootState, jobId: string): CaptureTarget {
  const workspace = selectWorkspace(state);
  if (!workspace) throw new Error(`PhotoCapture for jobId ${jobId} needs the workspace of an active organization`);
  return { orgId: workspace.organization.id, jobId, subject: describeJobSubject(jobId, workspace) };
}

function buildLeaveDialog(draftCount: number, addLabel: string): DialogRequest<'add' | 'discard'> {
  return {
    title: `${formatCount(draftCount, 'photo')} not added yet`,
    message: 'Photos that you discard cannot be brought back.',
    buttons: [
      { label: 'Discard', value: 'discard', isDestructive: true },
      { label: addLabel, value: 'add' },
    ],
    cancelLabel: 'Stay here',
  };
}

export function PhotoCaptureScreen({ navigation, route }: StackScreenProps<'PhotoCapture'>) {
  const { jobId } = route.params;
  const { dialogs } = useServices();
  const { store } = useSession();
  const confirmAction = useConfirmation();
  const job = useJob(jobId);
  const [target] = useState(() => buildCaptureTarget(store.getState(), jobId));
  const capture = usePhotoCapture(target, job?.media ?? []);
  const { drafts, limit, activity, deniedSource } = capture;
  const isAddedRef = useRef(false);
  const hasDrafts = drafts.length > 0;
  const addLabel = job ? `Add ${formatCount(drafts.length, 'photo')}` : 'Keep in Sync status';

  async function addPhotos(): Promise<boolean> {
    if (isAddedRef.current || !(await capture.addDrafts())) return false;
    isAddedRef.current = true;
    const message = `${formatCount(drafts.length, 'photo')} ${job ? 'added' : 'kept in Sync status'}`;
    showToast({ variant: 'success', message, detail: target.subject });
    return true;
  }

  async function confirmLeave(): Promise<boolean> {
    if (activity === 'capturing') {
      showToast({ variant: 'info', message: 'Your photos are still being prepared.' });
      return false;
    }
    const choice = await dialogs.showDialog(buildLeaveDialog(drafts.length, addLabel));
    if (choice === null) return false;
    return choice === 'add' ? addPhotos() : capture.discardDrafts(drafts);
  }

  usePreventRemove(hasDrafts, async ({ data }) => {
    if (isAddedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  async function handleAddPress(): Promise<void> {
    if (await addPhotos()) navigation.goBack();
  }

  async function removePhoto(draft: PhotoDraft): Promise<void> {
    if (await confirmAction(REMOVE_CONFIRMATION)) await capture.discardDrafts([draft]);
  }

  if (!job && !hasDrafts) return <MissingJobScreen jobId={jobId} />;

  const header = <ScreenHeader title="Add photos" eyebrow={target.subject} onBack={navigation.goBack} />;
  const offlineBanner = <OfflineBanner message="You are offline. Photos upload when you reconnect." />;
  const sourceButtons = (
    <PhotoSourceButtons hasPhotos={hasDrafts} isCapturing={activity === 'capturing'} onSelect={capture.capturePhotos} />
  );

  if (deniedSource) {
    return (
      <ScrollScreen header={header}>
        <PhotoAccessDenied
          source={deniedSource}
          onRetry={() => capture.capturePhotos(deniedSource)}
          onDismiss={capture.dismissDenial}
        />
      </ScrollScreen>
    );
  }

  if (!hasDrafts) {
    return (
      <ScrollScreen header={header}>
        {offlineBanner}
        {limit === 0 ? (
          <EmptyState
            icon="images"
            title="No room for more photos"
            message={`${JOB_LIMIT_MESSAGE} Add a note instead.`}
          />
        ) : (
          <EmptyState
            icon="camera"
            title="Show the bike"
            message={`Add up to ${formatCount(limit, 'photo')} of damage, worn parts or finished work.`}
          >
            {sourceButtons}
          </EmptyState>
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      actionBar={<Button label={addLabel} disabled={activity !== null} onPress={handleAddPress} />}
    >
      {job ? (
        offlineBanner
      ) : (
        <Banner variant="warning" message="This job was deleted, so these photos cannot be added to it." />
      )}
      {job && drafts.length < limit && sourceButtons}
      {job && drafts.length >= limit && (
        <Banner
          variant="info"
          message={limit < LIMITS.MAX_PHOTOS_PER_ACTION ? JOB_LIMIT_MESSAGE : ACTION_LIMIT_MESSAGE}
        />
      )}
      <SectionLabel title="Ready to add" detail={`${drafts.length} of ${limit}`} />
      {/* The newest photo comes first, so that its caption field is on screen. */}
      {drafts
        .map((draft, index) => (
          <PhotoDraftCard
            key={draft.mediaId}
            draft={draft}
            photoNumber={index + 1}
            isRemovable={activity === null}
            onChangeCaption={(caption) => capture.setCaption(draft, caption)}
            onRemove={() => removePhoto(draft)}
          />
        ))
        .reverse()}
    </ScrollScreen>
  );
}
