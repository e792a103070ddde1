import { LIMITS } from '../constants/rules.generated';
import { formatCount, normalizeSearchText } from './text';
import type { ServiceItem, Template } from './types';

/** Returns text for the user when `addedCount` more items would exceed MAX_SERVICE_ITEMS_PER_JOB. */
export function getItemLimitMessage(itemCount: number, addedCount: number): string | undefined {
  const limit = LIMITS.MAX_SERVICE_ITEMS_PER_JOB;
  const excessCount = itemCount + addedCount - limit;
  if (excessCount <= 0) return undefined;
  return `A checklist holds up to ${limit} items. Delete ${formatCount(excessCount, 'item')} to make room.`;
}

/** Returns the titles of `template` that no item has yet, ignoring case and accents. */
export function listMissingTitles(template: Template, items: readonly Pick<ServiceItem, 'title'>[]): string[] {
  const existingTitles = new Set(items.map(({ title }) => normalizeSearchText(title)));
  return template.itemTitles.filter((title) => !existingTitles.has(normalizeSearchText(title)));
}

export const listDoneItems = (items: readonly ServiceItem[]) => items.filter(({ done }) => done);
