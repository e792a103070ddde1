import { formatDateTime } from '../dateFormat';
import { SCOPE_LABELS } from '../jobFilters';
import { STATUS_LABELS } from '../status';
import type { Workspace } from '../workspace';
import type { OverwriteNotice } from './conflicts';
import type { Change } from './entries';
import { type EditableField, type FieldValues, listEditableFields } from './updates';

interface Description {
  title: string;
  /** Everything that the user typed or chose. May be empty. */
  text: string;
}

export interface DescriptionContext {
  /** Undefined for a former organization, and for one whose cache is not loaded. */
  workspace: Workspace | undefined;
  today: Date;
}

const FIELD_LABELS: Record<OverwriteNotice['field'], string> = {
  customerId: 'Customer',
  bike: 'Bike',
  address: 'Address',
  collectionAt: 'Collection time',
  dropoffAt: 'Drop-off time',
  assignedMechanicId: 'Mechanic',
  requirements: 'Requirements',
  report: 'Report',
  status: 'Status',
  name: 'Name',
  phone: 'Phone',
  email: 'Email',
};

const joinLines = (lines: (string | undefined)[]) => lines.filter(Boolean).join('\n');

function formatValue(field: EditableField, values: FieldValues, { workspace, today }: DescriptionContext): string {
  const value = values[field];
  if (!value) return field === 'assignedMechanicId' ? 'Unassigned' : 'Left empty';
  switch (field) {
    case 'collectionAt':
    case 'dropoffAt':
      return formatDateTime(value, today);
    case 'assignedMechanicId':
      return workspace?.members.find(({ userId }) => userId === value)?.displayName ?? 'A team member';
    case 'customerId':
      return workspace?.customers.get(value)?.name ?? 'Another customer';
    default:
      return value;
  }
}

function formatFields(values: FieldValues, context: DescriptionContext): string {
  return joinLines(
    listEditableFields(values).map((field) => `${FIELD_LABELS[field]}: ${formatValue(field, values, context)}`),
  );
}

const omitEmptyValues = (values: FieldValues): FieldValues =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => Boolean(value)));

function getItemTitle(ids: { jobId: string; serviceItemId: string }, { workspace }: DescriptionContext): string {
  return workspace?.jobs.get(ids.jobId)?.serviceItems.find(({ id }) => id === ids.serviceItemId)?.title ?? '';
}

export function describeChange({ op, payload }: Change, context: DescriptionContext): Description {
  switch (op) {
    case 'job.create': {
      const { jobId, customerId, serviceItems = [], ...values } = payload;
      const itemLines = serviceItems.map(({ title }) => `• ${title}`);
      return { title: 'New job', text: joinLines([formatFields(omitEmptyValues(values), context), ...itemLines]) };
    }
    case 'job.update':
      return { title: 'Job edited', text: formatFields(payload.changedFields, context) };
    case 'job.delete':
      return { title: 'Job deleted', text: '' };
    case 'status.change':
      return { title: 'Status changed', text: `${STATUS_LABELS[payload.from]} to ${STATUS_LABELS[payload.to]}` };
    case 'note.create':
      return { title: payload.kind === 'internal' ? 'Internal note' : 'Customer note', text: payload.body };
    case 'media.upload':
      return { title: 'Photo', text: payload.caption ?? '' };
    case 'serviceItem.create':
      return { title: 'Checklist item added', text: payload.title };
    case 'serviceItem.rename':
      return { title: 'Checklist item renamed', text: payload.title };
    case 'serviceItem.reorder':
      return { title: 'Checklist item moved', text: getItemTitle(payload, context) };
    case 'serviceItem.delete':
      return { title: 'Checklist item deleted', text: getItemTitle(payload, context) };
    case 'serviceItem.setDone':
      return { title: `Checklist item ${payload.done ? 'ticked' : 'unticked'}`, text: getItemTitle(payload, context) };
    case 'customer.create': {
      const { customerId, ...values } = payload;
      return { title: 'New customer', text: formatFields(omitEmptyValues(values), context) };
    }
    case 'customer.update':
      return { title: 'Customer edited', text: formatFields(payload.changedFields, context) };
    case 'customer.delete':
      return { title: 'Customer deleted', text: '' };
    case 'template.save':
      return { title: 'Service template saved', text: joinLines(payload.itemTitles) };
    case 'template.delete':
      return { title: 'Service template deleted', text: '' };
    case 'organization.update': {
      const { name, defaultScope } = payload;
      return {
        title: 'Organization settings changed',
        text: joinLines([name && `Name: ${name}`, defaultScope && `Default scope: ${SCOPE_LABELS[defaultScope]}`]),
      };
    }
  }
}

export const formatNoticeTitle = ({ field }: OverwriteNotice) =>
  `Your change to ${FIELD_LABELS[field].toLowerCase()} was overwritten`;

export function formatLostValue(notice: OverwriteNotice, context: DescriptionContext): string {
  if (notice.field === 'status') return STATUS_LABELS[notice.lostStatus];
  return formatValue(notice.field, notice.lostValues, context);
}
