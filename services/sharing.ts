export interface CsvDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
}

export class DownloadError extends Error {
  /** `status` is null when no error response arrived: the connection or the file write failed. */
  constructor(
    message: string,
    readonly status: number | null,
  ) {
    super(message);
  }
}

/** Opens the system share sheet. Closing the sheet without sharing is not an error. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  /** Rejects with a DownloadError when the download fails or is aborted. */
  shareCsvDownload(download: CsvDownload): Promise<void>;
}
