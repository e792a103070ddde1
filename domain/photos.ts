import type { Media } from './types';

/** A job lists its photos in upload order, followed by those that are not uploaded yet. */
export const listNewestFirst = (media: readonly Media[]) => [...media].reverse();
