import type { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import { SLICE_DURATION_MS } from '../../services/runTaskInSlices';

/** Holds the app's one `FontLibrary`, which is created on first use so that start-up does not load fontkit. */
export class FontStore {
  private libraryLoad: Promise<FontLibrary> | null = null;
  private lastQueuedJob: Promise<unknown> = Promise.resolve();
  private sliceEndTime = 0;

  constructor(private readonly createLibrary: () => Promise<FontLibrary>) {}

  /** A failure is retried by the next call. */
  private async getLibrary(): Promise<FontLibrary> {
    this.libraryLoad ??= this.createLibrary();
    try {
      return await this.libraryLoad;
    } catch (error) {
      this.libraryLoad = null;
      throw error;
    }
  }

  /** Returns the library once it has the fonts that `text` needs. */
  async loadLibrary(text: string, fontId: string): Promise<FontLibrary> {
    const library = await this.getLibrary();
    await library.loadFonts(text, fontId);
    return library;
  }

  /**
   * Runs `job` after the jobs queued before it, giving the JS thread back about once a frame. A picker
   * asks for many samples at once, and parsing all their fonts in one go would freeze it.
   */
  runQueued<Result>(job: (library: FontLibrary) => Result | Promise<Result>): Promise<Result> {
    const result = this.lastQueuedJob.then(async () => {
      if (performance.now() >= this.sliceEndTime) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        this.sliceEndTime = performance.now() + SLICE_DURATION_MS;
      }
      return job(await this.getLibrary());
    });
    this.lastQueuedJob = Promise.allSettled([result]);
    return result;
  }
}
