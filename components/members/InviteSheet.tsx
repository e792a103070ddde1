import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { formatDay } from '../../domain/dateFormat';
import { getErrorMessage } from '../../domain/errorMessages';
import { buildInviteMessage, formatInviteCode } from '../../domain/members';
import { ROLE_LABELS } from '../../domain/roles';
import type { Invite } from '../../domain/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOrganization } from '../../hooks/useOrganization';
import { useToday } from '../../hooks/useToday';
import { useRevokeInviteMutation } from '../../store/endpoints/members';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { CopyButton } from '../ui/CopyButton';
import { InsetText } from '../ui/InsetText';
import { Sheet } from '../ui/Sheet';
import { spacing } from '../ui/theme';
import { showToast } from '../ui/Toast';

interface InviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

export function InviteSheet({ invite, onClose }: InviteSheetProps) {
  const { sharing } = useServices();
  const organization = useOrganization();
  const today = useToday();
  const confirmAction = useConfirmation();
  const [revokeInvite, { error, isLoading }] = useRevokeInviteMutation();
  const code = formatInviteCode(invite.code);

  const [shareInvite] = useAsyncAction(() =>
    sharing
      .shareText(buildInviteMessage(invite, organization.name, today))
      .catch(() => showToast({ variant: 'error', message: 'Sharing did not work. Copy the code instead.' })),
  );

  const [confirmRevocation] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Revoke this invite?',
      message: `Nobody will be able to join with ${code}.`,
      confirmLabel: 'Revoke',
    });
    if (!isConfirmed) return;
    const result = await revokeInvite(invite);
    if (!result.error) onClose();
  });

  return (
    <Sheet
      title={`${ROLE_LABELS[invite.role]} invite`}
      subtitle={`Works once · Expires ${formatDay(invite.expiresAt, today)}`}
      onClose={onClose}
    >
      {error && <Banner variant="error" message={getErrorMessage(error.code)} />}
      <InsetText variant="display" color="primary" allowFontScaling={false} style={styles.code}>
        {code}
      </InsetText>
      <ButtonRow>
        <CopyButton label="Copy code" text={code} />
        <Button label="Share" icon="share-outline" onPress={shareInvite} />
      </ButtonRow>
      <Button label="Revoke invite" variant="danger" isLoading={isLoading} onPress={confirmRevocation} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.md, textAlign: 'center', letterSpacing: 2 },
});
