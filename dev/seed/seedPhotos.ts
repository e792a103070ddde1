import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { addMinutes } from 'date-fns';

import type { ApiClient } from './ApiClient';
import type { JobRow } from './seedData';

/** Each JPEG in photos/ is a rendering of the SVG drawing with the same name. */
const PHOTO_DIMENSIONS = { width: 1200, height: 900 };

const SEED_PHOTOS = [
  { bike: 'Trek Domane SL 5', status: 'in_progress', name: 'bike', caption: 'As collected' },
  { bike: 'Trek Domane SL 5', status: 'in_progress', name: 'cassette', caption: 'Middle cogs are worn' },
  { bike: 'Trek Domane SL 5', status: 'in_progress', name: 'rotor', caption: 'Front rotor is fine at 1.7 mm' },
  { bike: 'Specialized Turbo Vado 4.0', status: 'collected', name: 'rotor', caption: 'Rear rotor before cleaning' },
  { bike: 'Canyon Grizl 7', status: 'awaiting_parts', name: 'crankset', caption: 'Play in the bottom bracket' },
];

export async function uploadSeedPhotos(api: ApiClient, row: JobRow, jobId: string, startedAt: Date): Promise<void> {
  const photos = SEED_PHOTOS.filter(({ bike, status }) => bike === row.bike && status === row.status);
  for (const [index, { name, caption }] of photos.entries()) {
    const file = await openAsBlob(path.join(__dirname, 'photos', `${name}.jpg`), { type: 'image/jpeg' });
    const createdAt = addMinutes(startedAt, index).toISOString();
    await api.uploadPhoto(jobId, file, { ...PHOTO_DIMENSIONS, caption, createdAt });
  }
}
