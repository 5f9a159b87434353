import type { Page } from 'playwright-core';

/** One state of one screen, reached by driving the app on its stand-ins from empty storage. */
export interface Scenario {
  /** The stem of the picture's file name. */
  name: string;
  /** The route to open first. The default is the Gallery. */
  path?: string;
  /** Whether to capture it also on a small phone, on a tablet, in a wide window and with large text. */
  isMainScreen?: boolean;
  /** Resolves once the state is on the screen. */
  run?: (page: Page) => Promise<void>;
}
