import type { AxiosRequestConfig } from 'axios';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. `multiSet` is not atomic, and Android cannot read a value above 2 MB. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Credentials {
  token: string;
  userId: string;
}

export interface CredentialStorage {
  /** Rejects while the keychain is locked, which is not a sign-out. */
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, and then on each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface PushMessage {
  /** The organization whose data changed. */
  orgId: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** React Native's FormData takes a file as `{ uri, name, type }`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Photos that are not uploaded yet. They are addressed by file name, since the iOS container path changes on update. */
export interface PhotoFiles {
  /** Resolves to the size of the temporary file at `sourceUri`. */
  getByteCount(sourceUri: string): Promise<number>;
  /** Moves the temporary file at `sourceUri` to permanent storage. */
  saveFile(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  getUploadPart(fileName: string): Promise<UploadPart | null>;
  listFileNames(): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  removeFile(fileName: string): Promise<void>;
  /** Deletes the cached copies of downloaded photos. */
  clearImageCache(): Promise<void>;
}

/** The device's copies of imported and exported files. */
export interface DocumentCache {
  clear(): Promise<void>;
}

/** The services that the store and sync need. None of them involves React. */
export interface CoreServices {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  storage: KeyValueStorage;
  credentials: CredentialStorage;
  network: NetworkService;
  appState: AppStateService;
  push: PushService;
  clock: Clock;
  photoFiles: PhotoFiles;
  documentCache: DocumentCache;
  /** Returns a lower-case random UUID. */
  createId(): string;
}
