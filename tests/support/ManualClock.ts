import type { Clock } from '../../services/coreServices';

interface Timer {
  dueTime: number;
  callback(): void;
}

/** A clock that moves only when the test moves it. */
export class ManualClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private time = Date.now()) {}

  getTime = () => this.time;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Moves the time forward, then runs the timers that are due. */
  advanceTime(durationMs: number): void {
    this.time += durationMs;
    for (const timer of Array.from(this.timers)) {
      if (timer.dueTime <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }

  /** Changes the date as the user can in the system settings: every timer keeps its remaining delay. */
  setTime(time: number): void {
    for (const timer of this.timers) timer.dueTime += time - this.time;
    this.time = time;
  }
}
