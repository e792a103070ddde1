import { describeProblem, IMPORT_FIELD_LABELS } from '../../domain/customerImport';
import type { CustomerImportReport } from '../../types/api.generated';
import { Banner } from '../ui/Banner';
import { ImportReportSection } from './ImportReportSection';

interface SkippedSectionsProps {
  report: CustomerImportReport;
}

/** Lists the rows and values that an import leaves out. */
export function SkippedSections({ report }: SkippedSectionsProps) {
  return (
    <>
      <ImportReportSection
        title="Problem rows, skipped"
        icon="alert-circle"
        iconColor="danger"
        totalCount={report.problemCount}
        rows={report.problems.map((problem) => ({
          title: describeProblem(problem),
          subtitle: `Row ${problem.rowNumber} · ${problem.value}`,
        }))}
      />
      {report.problemCount > 0 && (
        <Banner variant="info" message="You can fix these rows and import the file again. Nobody is added twice." />
      )}
      <ImportReportSection
        title="Duplicates, skipped"
        icon="copy"
        iconColor="info"
        totalCount={report.duplicateCount}
        rows={report.duplicates.map(({ rowNumber, name }) => ({ title: name, subtitle: `Row ${rowNumber}` }))}
      />
      <ImportReportSection
        title="Extra details, not saved"
        icon="remove-circle"
        iconColor="warning"
        totalCount={report.omittedValueCount}
        rows={report.omittedValues.map(({ rowNumber, field, value }) => ({
          title: value,
          subtitle: `Row ${rowNumber} · ${IMPORT_FIELD_LABELS[field]}`,
        }))}
      />
    </>
  );
}
