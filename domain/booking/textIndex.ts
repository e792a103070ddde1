/** Searches the entries' texts as one string, so that `indexOf` skips those without a match in native code. */
export class TextIndex<Entry extends { searchText: string }> {
  private readonly joinedText: string;
  /** The offset in `joinedText` at which each entry starts. */
  private readonly startOffsets: number[] = [];

  constructor(readonly entries: readonly Entry[]) {
    this.joinedText = entries.map(({ searchText }) => searchText).join('');
    let offset = 0;
    for (const { searchText } of entries) {
      this.startOffsets.push(offset);
      offset += searchText.length;
    }
  }

  /** Returns the first `maxCount` entries that contain every one of `terms`. */
  findEntries(terms: readonly string[], maxCount = Infinity): Entry[] {
    const matches: Entry[] = [];
    let [seekTerm = ''] = terms;
    let index = -1;
    while (matches.length < maxCount) {
      index = this.findNextIndex(seekTerm, index + 1);
      const entry = this.entries[index];
      if (!entry) break;
      const missingTerm = terms.find((term) => !entry.searchText.includes(term));
      if (missingTerm === undefined) matches.push(entry);
      // The missing term is probably the rarer one, so it skips more entries.
      else seekTerm = missingTerm;
    }
    return matches;
  }

  /** Returns the index of the first entry from `fromIndex` in which an occurrence of `term` starts, or -1. */
  private findNextIndex(term: string, fromIndex: number): number {
    const { joinedText, startOffsets } = this;
    if (fromIndex >= startOffsets.length) return -1;
    const offset = joinedText.indexOf(term, startOffsets[fromIndex]);
    if (offset === -1) return -1;

    let lowIndex = fromIndex;
    let highIndex = startOffsets.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex + 1) >> 1;
      if ((startOffsets[middleIndex] ?? Infinity) <= offset) lowIndex = middleIndex;
      else highIndex = middleIndex - 1;
    }
    return lowIndex;
  }
}
