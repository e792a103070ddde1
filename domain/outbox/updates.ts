import type { Customer, Job } from '../types';
import type { ChangeOf } from './entries';

export type JobFields = ChangeOf<'job.update'>['payload']['changedFields'];
export type CustomerFields = ChangeOf<'customer.update'>['payload']['changedFields'];
export type FieldValues = JobFields & CustomerFields;
type FieldName = keyof FieldValues;

/** A unit of conflict. `address` stands for the address together with its pin. */
export type EditableField = Exclude<FieldName, 'lat' | 'lng'>;

const getFieldNames = (field: EditableField): FieldName[] =>
  field === 'address' ? ['address', 'lat', 'lng'] : [field];

export function listEditableFields(values: FieldValues): EditableField[] {
  const names = Object.keys(values) as FieldName[];
  return Array.from(new Set(names.map((name) => (name === 'lat' || name === 'lng' ? 'address' : name))));
}

export function isFieldEqual(field: EditableField, first: FieldValues, second: FieldValues): boolean {
  return getFieldNames(field).every((name) => first[name] === second[name]);
}

export function pickFields(values: FieldValues, fields: EditableField[]): FieldValues {
  return Object.fromEntries(fields.flatMap(getFieldNames).map((name) => [name, values[name]]));
}

/** Trims text as the server does. Otherwise the base value of the next offline edit would differ from the stored one. */
function normalizeValues(values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value.trim() : value]),
  );
}

function diffFields(base: FieldValues, input: FieldValues) {
  const values = normalizeValues(input);
  const hasNewAddress = values.address !== undefined && values.address !== base.address;
  const edited = { ...base, ...(hasNewAddress && { lat: null, lng: null }), ...values };
  const fields = listEditableFields(values).filter((field) => !isFieldEqual(field, base, edited));
  if (fields.length === 0) return null;
  return { changedFields: pickFields(edited, fields), baseValues: pickFields(base, fields) };
}

/**
 * Returns the change for the `values` that differ from `base`, or an empty list. `base` is the job as it was displayed
 * when the editor opened. A new address without a pin clears the pin.
 */
export function buildJobUpdate(base: Job, values: JobFields): ChangeOf<'job.update'>[] {
  const difference = diffFields(base, values);
  return difference ? [{ op: 'job.update', version: base.version, payload: { jobId: base.id, ...difference } }] : [];
}

/** See `buildJobUpdate`. */
export function buildCustomerUpdate(base: Customer, values: CustomerFields): ChangeOf<'customer.update'>[] {
  const difference = diffFields(base, values);
  return difference ? [{ op: 'customer.update', payload: { customerId: base.id, ...difference } }] : [];
}
