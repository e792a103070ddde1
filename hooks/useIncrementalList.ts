import { useState } from 'react';

const INITIAL_ITEM_COUNT = 3;
const ITEMS_PER_PAGE = 25;

/** Bounds a list that cannot be virtualized because it is inside a card. `showMore` adds a page. */
export function useIncrementalList<Item>(items: readonly Item[]) {
  const [maxItemCount, setMaxItemCount] = useState(INITIAL_ITEM_COUNT);
  return {
    visibleItems: items.slice(0, maxItemCount),
    hasMore: items.length > maxItemCount,
    showMore: () => setMaxItemCount(maxItemCount + ITEMS_PER_PAGE),
  };
}
