import { listDoneItems } from './checklist';
import type { ServiceItem } from './types';

const BULLET = '• ';

/** Returns `report` with a line for each done item that it does not list yet. */
export function appendDoneItems(report: string, items: readonly ServiceItem[]): string {
  const text = report.trimEnd();
  const lines = text.split('\n');
  const newLines = listDoneItems(items)
    .map(({ title }) => `${BULLET}${title}`)
    .filter((line) => !lines.includes(line));
  if (newLines.length === 0) return report;
  if (lines.at(-1)?.startsWith(BULLET)) return [text, ...newLines].join('\n');

  const section = ['Work done:', ...newLines].join('\n');
  return text === '' ? section : `${text}\n\n${section}`;
}
