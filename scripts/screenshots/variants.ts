import type { BrowserContextOptions } from 'playwright-core';

export interface Variant {
  name: string;
  options: BrowserContextOptions;
  isForMainScreensOnly?: boolean;
  fontScale?: number;
}

export const VARIANTS: Variant[] = [
  { name: 'light', options: { colorScheme: 'light' } },
  { name: 'dark', options: { colorScheme: 'dark' } },
  { name: 'small', options: { viewport: { width: 320, height: 568 } }, isForMainScreensOnly: true },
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
  { name: 'large-text', options: {}, fontScale: 1.4, isForMainScreensOnly: true },
];
