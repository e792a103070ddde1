import { ImportCounts } from '../../components/customerImport/ImportCounts';
import { ImportReview } from '../../components/customerImport/ImportReview';
import { SkippedSections } from '../../components/customerImport/SkippedSections';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { formatCount } from '../../domain/text';
import { useCustomerImport } from '../../hooks/useCustomerImport';
import { useOrganization } from '../../hooks/useOrganization';
import type { StackScreenProps } from '../navigation/routes';

export function CustomerImportScreen({ navigation }: StackScreenProps<'CustomerImport'>) {
  const organization = useOrganization();
  const { state, chooseFile, submitMapping, pendingRequest } = useCustomerImport();
  const isRequestPending = pendingRequest !== undefined;

  function renderAction() {
    switch (state.step) {
      case 'choose':
        return <Button label="Choose a CSV file" icon="document-text-outline" onPress={chooseFile} />;
      case 'reading':
        return <Button label="Reading the file" isLoading />;
      case 'review': {
        const { newCount, mapping } = state.report;
        if (isRequestPending)
          return <Button label={pendingRequest.dryRun ? 'Updating the preview' : 'Importing'} isLoading />;
        if (newCount === 0) return <Button label="Nobody new to import" disabled />;
        return (
          <Button
            label={`Import ${formatCount(newCount, 'customer')}`}
            onPress={() => submitMapping(mapping, { dryRun: false })}
          />
        );
      }
      case 'done':
        return <Button label="View customers" onPress={() => navigation.replace('Customers')} />;
    }
  }

  // The key starts each step at the top.
  return (
    <ScrollScreen
      key={state.step}
      header={<ScreenHeader eyebrow={organization.name} title="Import customers" onBack={navigation.goBack} />}
      actionBar={renderAction()}
    >
      {state.step !== 'done' && <OfflineBanner message="You are offline. Importing needs a connection." />}
      {state.step === 'choose' && (
        <>
          {state.errorMessage !== undefined && <Banner variant="error" message={state.errorMessage} />}
          <EmptyState
            icon="people"
            title="Bring your customers"
            message="Choose a CSV file from a spreadsheet, your contacts or another shop system. You see a preview before anything is added."
          />
        </>
      )}
      {state.step === 'reading' && <SkeletonList label="Loading the preview" variant="rows" count={5} />}
      {state.step === 'review' && (
        <ImportReview
          fileName={state.document.name}
          report={state.report}
          disabled={isRequestPending}
          onChangeFile={chooseFile}
          onChangeMapping={(mapping) => submitMapping(mapping, { dryRun: true })}
        />
      )}
      {state.step === 'done' && (
        <>
          <EmptyState
            icon="checkmark"
            title={`${formatCount(state.report.newCount, 'customer')} added`}
            message="You can book jobs for them straight away."
          />
          <ImportCounts report={state.report} />
          <SkippedSections report={state.report} />
        </>
      )}
    </ScrollScreen>
  );
}
