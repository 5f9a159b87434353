import type { BrowserContextOptions } from 'playwright-core';

export interface Variant {
  name: string;
  options: BrowserContextOptions;
  /** The heights of the status bar and the home indicator. */
  safeAreaInsets?: { top: number; bottom: number };
  isForMainScreensOnly?: boolean;
  fontScale?: number;
}

const safeAreaInsets = { top: 47, bottom: 34 };

export const VARIANTS: Variant[] = [
  { name: 'light', options: { colorScheme: 'light' }, safeAreaInsets },
  { name: 'dark', options: { colorScheme: 'dark' }, safeAreaInsets },
  {
    name: 'small',
    options: { viewport: { width: 320, height: 568 } },
    safeAreaInsets: { top: 20, bottom: 0 },
    isForMainScreensOnly: true,
  },
  {
    name: 'tablet',
    options: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    isForMainScreensOnly: true,
  },
  {
    name: 'wide',
    options: { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 },
    isForMainScreensOnly: true,
  },
  { name: 'large-text', options: {}, safeAreaInsets, fontScale: 1.4, isForMainScreensOnly: true },
];
