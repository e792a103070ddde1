/** By default, each launch of the picker returns one photo. */
export function createPhotoServices() {
  return {
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue(buildPickResult(1)),
      getPendingUris: jest.fn().mockResolvedValue([]),
    },
    imageProcessor: { convertToJpeg: jest.fn(async (uri: string) => ({ uri, width: 2048, height: 1536 })) },
  };
}

export function buildPickResult(photoCount: number) {
  return { status: 'picked', uris: Array.from({ length: photoCount }, (_, index) => `file:///cache/${index}.heic`) };
}
