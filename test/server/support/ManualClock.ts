import { addSeconds, type Clock } from '@label-designer/server/clock';

/** A clock that moves only when a test advances it. */
export class ManualClock implements Clock {
  private date = new Date();

  getCurrentDate(): Date {
    return this.date;
  }

  advanceSeconds(seconds: number): void {
    this.date = addSeconds(this.date, seconds);
  }
}
