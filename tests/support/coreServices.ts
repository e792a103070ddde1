import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';

import type { CoreServices, Credentials, PushMessage } from '../../services/coreServices';
import { ManualClock } from './ManualClock';
import { MemoryStorage } from './MemoryStorage';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

function createCredentialStorage() {
  let storedCredentials: Credentials | null = null;
  return {
    read: async () => storedCredentials,
    async write(credentials: Credentials) {
      storedCredentials = credentials;
    },
    async clear() {
      storedCredentials = null;
    },
  };
}

function createNetwork() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    onChange(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      changes.emit(value);
    },
  };
}

function createAppState() {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onChange: changes.subscribe,
    setForeground(value: boolean) {
      isForeground = value;
      changes.emit(value);
    },
  };
}

function createPush() {
  const messages = createEmitter<PushMessage>();
  return { register: async () => {}, onMessage: messages.subscribe, emitMessage: messages.emit };
}

function createPhotoFiles() {
  const files = new Map<string, Blob>();
  return {
    files,
    getByteCount: async (sourceUri: string) => new Blob([sourceUri]).size,
    saveFile: async (sourceUri: string, fileName: string) => void files.set(fileName, new Blob([sourceUri])),
    getUri: async (fileName: string) => `file:///photos/${fileName}`,
    getUploadPart: async (fileName: string) => files.get(fileName) ?? null,
    listFileNames: async () => Array.from(files.keys()),
    removeFile: async (fileName: string) => void files.delete(fileName),
    clearImageCache: async () => {},
  };
}

/** Fails every request as a phone without a connection does. */
export const rejectAsOffline: AxiosAdapter = async (config) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/** Returns in-memory services with controls for tests. No request succeeds unless `overrides` has an `httpAdapter`. */
export function createCoreServices<Overrides extends Partial<CoreServices>>(overrides?: Overrides) {
  const services = {
    apiUrl: 'http://api.invalid',
    httpAdapter: rejectAsOffline,
    storage: new MemoryStorage(),
    credentials: createCredentialStorage(),
    network: createNetwork(),
    appState: createAppState(),
    push: createPush(),
    clock: new ManualClock(),
    photoFiles: createPhotoFiles(),
    documentCache: { clear: async () => {} },
    createId: (): string => randomUUID(),
  } satisfies CoreServices;
  return Object.assign(services, overrides);
}
