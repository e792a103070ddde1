import type { UploadPart } from './coreServices';

export interface PickedDocument {
  name: string;
  /** Undefined when the file provider does not report it. */
  byteCount: number | undefined;
  uploadPart: UploadPart;
}

export interface DocumentService {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}
