import type { JobStatus } from '../../core/rules.js';
import { createCustomer, deleteCustomer, updateCustomer } from '../customers/customers.operations.js';
import { changeStatus, createJob, createNote, deleteJob, updateJob } from '../jobs/jobs.operations.js';
import {
  createServiceItem,
  deleteServiceItem,
  renameServiceItem,
  reorderServiceItem,
  setServiceItemDone,
} from '../jobs/serviceItems.operations.js';
import { requireManager } from '../organizations/access.service.js';
import { updateOrganization } from '../organizations/organizations.operations.js';
import { deleteTemplate, saveTemplate } from '../templates/templates.operations.js';
import type { Operation, OperationOf } from './operations.validation.js';
import type { WorkingSet } from './workingSet.js';

type Outcome = { outcome: 'applied' } | { outcome: 'superseded'; currentStatus: JobStatus };
type OperationHandler<Input> = (workingSet: WorkingSet, operation: Input) => Outcome | void;

const HANDLERS: { [Op in Operation['op']]: OperationHandler<OperationOf<Op>> } = {
  'job.create': createJob,
  'job.update': updateJob,
  'job.delete': deleteJob,
  'status.change': changeStatus,
  'note.create': createNote,
  'serviceItem.create': createServiceItem,
  'serviceItem.rename': renameServiceItem,
  'serviceItem.reorder': reorderServiceItem,
  'serviceItem.delete': deleteServiceItem,
  'serviceItem.setDone': setServiceItemDone,
  'customer.create': createCustomer,
  'customer.update': updateCustomer,
  'customer.delete': deleteCustomer,
  'template.save': saveTemplate,
  'template.delete': deleteTemplate,
  'organization.update': updateOrganization,
};

const MECHANIC_OPS: Operation['op'][] = ['status.change', 'note.create', 'serviceItem.setDone'];

/** Changes `workingSet`, or throws an ApiError and leaves it unchanged. */
export function applyOperation(workingSet: WorkingSet, operation: Operation): Outcome {
  if (!MECHANIC_OPS.includes(operation.op)) requireManager(workingSet.actor);
  const handleOperation = HANDLERS[operation.op] as OperationHandler<Operation>;
  const outcome = handleOperation(workingSet, operation);
  workingSet.appliedOperations.push(operation);
  return outcome ?? { outcome: 'applied' };
}
