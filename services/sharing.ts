export interface CsvDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
}

/** Opens the system share sheet. Closing the sheet without sharing is not an error. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  /** Rejects when the download fails or is aborted. */
  shareCsvDownload(download: CsvDownload): Promise<void>;
}
