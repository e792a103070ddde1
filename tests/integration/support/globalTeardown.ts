export default function stopSharedBackend(): Promise<void> {
  return globalThis.stopSharedBackend();
}
