import type { OperationOf } from '../sync/operations.validation.js';
import type { WorkingSet } from '../sync/workingSet.js';

export function updateOrganization(workingSet: WorkingSet, { payload }: OperationOf<'organization.update'>): void {
  workingSet.organization = { ...workingSet.organization, ...payload };
}
