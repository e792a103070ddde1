import type { PhotoDrafts } from '../store/photos/PhotoDrafts';
import { createRequiredContext } from './createRequiredContext';

export const [PhotoDraftsProvider, usePhotoDrafts] = createRequiredContext<PhotoDrafts>('PhotoDraftsProvider');
