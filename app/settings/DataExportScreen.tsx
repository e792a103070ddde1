import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormCard } from '../../components/ui/FormCard';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { countUnsentEntries } from '../../domain/syncState';
import { formatCount } from '../../domain/text';
import { type ExportKind, useCsvExport } from '../../hooks/useCsvExport';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveEntries } from '../../store/selectors';
import type { StackScreenProps } from '../navigation/routes';

interface ExportButtonProps {
  kind: ExportKind;
}

function ExportButton({ kind }: ExportButtonProps) {
  const { exportCsv, isExporting } = useCsvExport(kind);
  return (
    <Button
      label={`Export ${kind}`}
      icon="share-outline"
      variant="tinted"
      isLoading={isExporting}
      onPress={exportCsv}
    />
  );
}

export function DataExportScreen({ navigation }: StackScreenProps<'DataExport'>) {
  const organization = useOrganization();
  const unsentCount = countUnsentEntries(useAppSelector(selectActiveEntries));

  return (
    <ScrollScreen header={<ScreenHeader eyebrow={organization.name} title="Export data" onBack={navigation.goBack} />}>
      <OfflineBanner message="You are offline. Exporting needs a connection." />
      {unsentCount > 0 && (
        <Banner
          variant="info"
          message={`Exports leave out the ${formatCount(unsentCount, 'change')} that this phone has not sent yet.`}
        />
      )}
      <FormCard
        icon="people"
        title="Customers"
        description="Names, phone numbers, emails and addresses, as a CSV file that opens in any spreadsheet."
      >
        <ExportButton kind="customers" />
      </FormCard>
      <FormCard
        icon="bicycle"
        title="Jobs"
        description="Every open and finished job, with its checklist, report and notes. Photos are listed, not attached."
      >
        <ExportButton kind="jobs" />
      </FormCard>
    </ScrollScreen>
  );
}
