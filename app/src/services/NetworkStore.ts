import { action, makeObservable, observable } from 'mobx';
import type { NetworkStatus } from './NetworkStatus';

/** An observable view of a `NetworkStatus`. */
export class NetworkStore {
  isOnline: boolean;
  readonly dispose: () => void;

  constructor(networkStatus: NetworkStatus) {
    this.isOnline = networkStatus.isOnline();
    makeObservable(this, { isOnline: observable });
    this.dispose = networkStatus.subscribe(
      action((isOnline) => {
        this.isOnline = isOnline;
      }),
    );
  }
}
