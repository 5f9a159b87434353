import { reaction } from 'mobx';
import type { SessionStore } from '../auth/SessionStore';
import { DesignLibrary, type LibraryDependencies } from './DesignLibrary';

interface DesignsDependencies extends LibraryDependencies {
  session: Pick<SessionStore, 'user' | 'authorize'>;
}

/** Gives each user a library, and syncs it on sign-in and on reconnection. */
export class DesignsStore {
  /** Kept after sign-out: a request still in flight must write through the library that the user returns to. */
  private readonly libraries = new Map<string, DesignLibrary>();
  private readonly disposers: (() => void)[];

  constructor(private readonly dependencies: DesignsDependencies) {
    this.disposers = [
      reaction(
        () => dependencies.session.user,
        () => this.requestSync(),
      ),
      dependencies.networkStatus.subscribe((isOnline) =>
        isOnline ? this.requestSync() : this.library?.sync.clearErrors(),
      ),
    ];
  }

  /** Null for a guest. */
  get library(): DesignLibrary | null {
    const { user } = this.dependencies.session;
    return user && this.getLibrary(user.userId);
  }

  getLibrary(userId: string): DesignLibrary {
    const library = this.libraries.get(userId) ?? new DesignLibrary(userId, this.dependencies);
    this.libraries.set(userId, library);
    return library;
  }

  requestSync(): void {
    void this.library?.sync.requestSync();
  }

  /** Drops the library from memory. Once this resolves, it writes nothing more to the device. */
  async closeLibrary(userId: string): Promise<void> {
    const library = this.libraries.get(userId);
    this.libraries.delete(userId);
    library?.thumbnails.close();
    await library?.sync.pause();
  }

  dispose(): void {
    for (const dispose of this.disposers) dispose();
    for (const userId of this.libraries.keys()) void this.closeLibrary(userId);
  }
}
