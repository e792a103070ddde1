import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { formatColumnName, IMPORT_FIELD_LABELS } from '../../domain/customerImport';
import type { ColumnMapping, CustomerImportColumn, CustomerImportField } from '../../types/api.generated';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ColumnSheet } from './ColumnSheet';

const CONTACT_FIELDS = ['name', 'phone', 'email', 'address'] as const;
const PIN_FIELDS = ['lat', 'lng'] as const;

const FIELD_ICONS: Record<CustomerImportField, IconName> = {
  name: 'person',
  phone: 'call',
  email: 'mail',
  address: 'home',
  lat: 'location',
  lng: 'location',
};

interface MappingGroupProps {
  columns: CustomerImportColumn[];
  mapping: ColumnMapping;
  disabled: boolean;
  /** Receives the whole mapping, with the other fields unchanged. */
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingGroup({ columns, mapping, disabled, onChange }: MappingGroupProps) {
  const [editedField, setEditedField] = useState<CustomerImportField | null>(null);
  const getIndexes = (field: CustomerImportField) => mapping[field] ?? [];
  const hasPins = PIN_FIELDS.some((field) => getIndexes(field).length > 0);
  const fields = hasPins ? [...CONTACT_FIELDS, ...PIN_FIELDS] : CONTACT_FIELDS;

  function formatColumns(field: CustomerImportField): string {
    const mappedColumns = getIndexes(field).flatMap((index) => columns[index] ?? []);
    return mappedColumns.map(formatColumnName).join(', ') || 'No column';
  }

  function closeSheet(field: CustomerImportField, indexes: number[]) {
    setEditedField(null);
    if (!isEqual(indexes, getIndexes(field))) onChange({ ...mapping, [field]: indexes });
  }

  return (
    <>
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            icon={FIELD_ICONS[field]}
            iconColor={getIndexes(field).length > 0 ? 'primary' : 'neutral'}
            title={IMPORT_FIELD_LABELS[field]}
            subtitle={formatColumns(field)}
            onPress={disabled ? undefined : () => setEditedField(field)}
          />
        ))}
      </ListGroup>
      {editedField && (
        <ColumnSheet
          field={editedField}
          columns={columns}
          initialIndexes={getIndexes(editedField)}
          onClose={(indexes) => closeSheet(editedField, indexes)}
        />
      )}
    </>
  );
}
