import { LRUCache } from 'lru-cache';

const caches: { clear(): void }[] = [];

/**
 * Returns a bounded cache of contours or regions. Everything derived from them is cached by their
 * identity in a `WeakMap`, so these caches bound the generator's memory.
 */
export function createGeometryCache<Value extends object>(
  options: LRUCache.Options<string, Value, unknown>,
): LRUCache<string, Value> {
  const cache = new LRUCache(options);
  caches.push(cache);
  return cache;
}

/** Makes the next build a cold one. */
export function clearGeometryCaches(): void {
  for (const cache of caches) cache.clear();
}
