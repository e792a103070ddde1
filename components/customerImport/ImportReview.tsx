import { getErrorMessage } from '../../domain/errorMessages';
import { formatCount } from '../../domain/text';
import type { ColumnMapping, CustomerImportReport } from '../../types/api.generated';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { EncodingCheck } from './EncodingCheck';
import { ImportCounts } from './ImportCounts';
import { ImportReportSection } from './ImportReportSection';
import { MappingGroup } from './MappingGroup';
import { SkippedSections } from './SkippedSections';

interface ImportReviewProps {
  fileName: string;
  report: CustomerImportReport;
  disabled: boolean;
  onChangeFile: () => void;
  onChangeMapping: (mapping: ColumnMapping) => void;
}

export function ImportReview({ fileName, report, disabled, onChangeFile, onChangeMapping }: ImportReviewProps) {
  const hasNameColumn = Boolean(report.mapping.name?.length);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text"
          title={fileName}
          subtitle={formatCount(report.rowCount, 'row')}
          trailing={
            <Button
              label="Change file"
              variant="secondary"
              size="small"
              disabled={disabled}
              onPress={() => onChangeFile()}
            />
          }
        />
      </ListGroup>
      {hasNameColumn ? (
        <ImportCounts report={report} />
      ) : (
        <Banner variant="warning" message={getErrorMessage('IMPORT_NAME_COLUMN_MISSING')} />
      )}
      <EncodingCheck samples={report.encodingSamples} />
      <SectionLabel title="Columns" />
      <MappingGroup columns={report.columns} mapping={report.mapping} disabled={disabled} onChange={onChangeMapping} />
      <ImportReportSection
        title="Preview"
        icon="person"
        iconColor="success"
        totalCount={report.rowCount - report.problemCount}
        rows={report.preview.map(({ name, phone, email, address }) => ({
          title: name,
          subtitle: [phone, email, address].filter(Boolean).join('\n'),
        }))}
      />
      {hasNameColumn && <SkippedSections report={report} />}
    </>
  );
}
