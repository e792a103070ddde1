import { requireCapacity } from '../sync/operationRules.js';
import type { OperationOf } from '../sync/operations.validation.js';
import { reserveIds, type WorkingSet } from '../sync/workingSet.js';

export function saveTemplate(workingSet: WorkingSet, { payload }: OperationOf<'template.save'>): void {
  const { templateId, ...fields } = payload;
  const { templates, organization, unloadedCounts } = workingSet;
  if (!templates.has(templateId)) {
    requireCapacity('MAX_TEMPLATES', unloadedCounts.templates + templates.size, 'templates');
    reserveIds(workingSet, [templateId]);
  }
  templates.set(templateId, { id: templateId, orgId: organization.id, ...fields });
}

export function deleteTemplate(workingSet: WorkingSet, { payload }: OperationOf<'template.delete'>): void {
  if (workingSet.templates.delete(payload.templateId)) workingSet.usedIds.delete(payload.templateId);
}
