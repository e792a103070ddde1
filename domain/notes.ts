import type { Note, NoteKind } from './types';

export const NOTE_SECTION_TITLES: Record<NoteKind, string> = {
  internal: 'Internal notes',
  customer: 'Customer communication',
};

/** Returns the notes of `kind`, newest first. A job holds its notes oldest first. */
export function listNotes(notes: readonly Note[], kind: NoteKind): Note[] {
  return notes.filter((note) => note.kind === kind).reverse();
}
