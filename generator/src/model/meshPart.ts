import { createGeometryCache } from '../geometry/geometryCache';
import type { Extrusion, Section } from '../mesh/extrusion';
import type { Mesh } from '../mesh/mesh';
import { meshExtrusions } from '../mesh/meshExtrusions';
import type { Task } from '../task/task';

/** The three parts of a label, and its foot. */
const MAX_PART_COUNT = 4;

const lastPartByKey = createGeometryCache<{ extrusions: Extrusion[]; mesh: Mesh }>({ max: MAX_PART_COUNT });

/**
 * Meshes `extrusions`, or returns the last mesh of the part `key` if they have not changed. Most edits
 * leave some parts as they were, and what derives from a mesh, such as its normals, is cached by its identity.
 */
export function* meshPart(key: string, extrusions: Extrusion[]): Task<Mesh> {
  const lastPart = lastPartByKey.get(key);
  if (lastPart && areListsEqual(lastPart.extrusions, extrusions, areExtrusionsEqual)) return lastPart.mesh;
  const mesh = yield* meshExtrusions(extrusions);
  lastPartByKey.set(key, { extrusions, mesh });
  return mesh;
}

function areListsEqual<Item>(
  first: Item[],
  second: Item[],
  areEqual: (a: Item, b: Item) => boolean,
): boolean {
  return first.length === second.length && first.every((item, index) => areEqual(item, second[index]));
}

function areExtrusionsEqual(first: Extrusion, second: Extrusion): boolean {
  return (
    first.operation === second.operation && areListsEqual(first.sections, second.sections, areSectionsEqual)
  );
}

function areSectionsEqual(
  { footprint: first, z: firstZ }: Section,
  { footprint: second, z: secondZ }: Section,
): boolean {
  return first.region === second.region && first.x === second.x && first.y === second.y && firstZ === secondZ;
}
