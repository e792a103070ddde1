import { ApiTokenList } from '../../components/account/ApiTokenList';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button } from '../../components/ui/Button';
import { CopyButton } from '../../components/ui/CopyButton';
import { FormCard } from '../../components/ui/FormCard';
import { InsetText } from '../../components/ui/InsetText';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useServices } from '../../contexts/ServicesContext';
import { useOrganization } from '../../hooks/useOrganization';
import type { StackScreenProps } from '../navigation/routes';

export function DesktopLinkScreen({ navigation }: StackScreenProps<'DesktopLink'>) {
  const { apiUrl } = useServices();
  const organization = useOrganization();

  return (
    <ScrollScreen
      header={<ScreenHeader eyebrow={organization.name} title="Desktop link" onBack={navigation.goBack} />}
      actionBar={<Button label="New token" icon="add" onPress={() => navigation.navigate('NewApiToken')} />}
    >
      <OfflineBanner message="You are offline. Creating or revoking a token needs a connection." />
      <FormCard
        icon="desktop"
        title="Connect your system"
        description="With this address and an API token, your desktop system shares jobs and customers with the phones."
      >
        <InsetText>{apiUrl}</InsetText>
        <CopyButton label="Copy address" text={apiUrl} size="small" />
      </FormCard>
      <SectionLabel title="API tokens" />
      <ApiTokenList />
    </ScrollScreen>
  );
}
