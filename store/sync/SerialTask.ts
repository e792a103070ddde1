/** Runs one task at a time. All requests that arrive during a run share the next run. `task` must not reject. */
export class SerialTask {
  private lastRun: Promise<void> = Promise.resolve();
  private isNextRunQueued = false;

  constructor(private readonly task: () => Promise<void>) {}

  get isQueued(): boolean {
    return this.isNextRunQueued;
  }

  /** Resolves when a run that started after this call has ended. */
  requestRun(): Promise<void> {
    if (!this.isNextRunQueued) {
      this.isNextRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isNextRunQueued = false;
        return this.task();
      });
    }
    return this.lastRun;
  }

  waitUntilIdle(): Promise<void> {
    return this.lastRun;
  }
}
