import { lazy } from 'react';

/** `GlSurface`, loaded on first use so that start-up does not evaluate three. */
export const LazyGlSurface = lazy(async () => ({ default: (await import('./GlSurface')).GlSurface }));
