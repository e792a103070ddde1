import { useState } from 'react';

import { formatColumnName, IMPORT_FIELD_LABELS } from '../../domain/customerImport';
import type { CustomerImportColumn, CustomerImportField } from '../../types/api.generated';
import { Button } from '../ui/Button';
import { OptionRow } from '../ui/OptionRow';
import { Sheet } from '../ui/Sheet';

interface ColumnSheetProps {
  field: CustomerImportField;
  columns: CustomerImportColumn[];
  initialIndexes: number[];
  /** Called however the sheet is closed, since Done can be far below the chosen column. */
  onClose: (indexes: number[]) => void;
}

export function ColumnSheet({ field, columns, initialIndexes, onClose }: ColumnSheetProps) {
  const [indexes, setIndexes] = useState(initialIndexes);
  const isJoined = field === 'name' || field === 'address';
  const mappedColumns = initialIndexes.flatMap((index) => columns[index] ?? []);
  const otherColumns = columns.filter(({ index, sample }) => sample !== '' && !initialIndexes.includes(index));

  function toggleColumn(index: number) {
    setIndexes((current) =>
      current.includes(index) ? current.filter((other) => other !== index) : [...current, index],
    );
  }

  return (
    <Sheet
      title={`${IMPORT_FIELD_LABELS[field]} columns`}
      subtitle={isJoined ? 'Joined in the order you tick them' : 'The first one with a value is used'}
      onClose={() => onClose(indexes)}
    >
      {[...mappedColumns, ...otherColumns].map((column) => (
        <OptionRow
          key={column.index}
          role="checkbox"
          title={formatColumnName(column)}
          description={column.sample}
          isSelected={indexes.includes(column.index)}
          onPress={() => toggleColumn(column.index)}
        />
      ))}
      <Button label="Done" onPress={() => onClose(indexes)} />
    </Sheet>
  );
}
