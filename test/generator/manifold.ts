import { GRID_UNITS_PER_MM } from '@label-designer/generator/geometry/grid';
import { resolveFootprint, type Footprint } from '@label-designer/generator/geometry/region';
import type { Extrusion, Section } from '@label-designer/generator/mesh/extrusion';
import type { Mesh } from '@label-designer/generator/mesh/mesh';
import loadManifold, { type CrossSection, type Manifold } from 'manifold-3d';

const wasm = await loadManifold();
wasm.setup();

/** Owns manifold-3d objects, whose WebAssembly memory is not garbage collected. */
export class ManifoldScope {
  private readonly objects: { delete(): void }[] = [];

  track<Value extends { delete(): void }>(object: Value): Value {
    this.objects.push(object);
    return object;
  }

  dispose(): void {
    for (const object of this.objects.splice(0)) object.delete();
  }

  importMesh({ positions, indices }: Mesh): Manifold {
    const mesh = new wasm.Mesh({ numProp: 3, vertProperties: positions, triVerts: indices });
    mesh.merge();
    return this.track(new wasm.Manifold(mesh));
  }

  unite(solids: Manifold[]): Manifold {
    return this.track(wasm.Manifold.union(solids));
  }

  createCrossSection(footprints: Footprint[]): CrossSection {
    const polygons = footprints
      .flatMap(resolveFootprint)
      .map((contour) =>
        contour.map(({ x, y }): [number, number] => [x / GRID_UNITS_PER_MM, y / GRID_UNITS_PER_MM]),
      );
    return this.track(new wasm.CrossSection(polygons));
  }

  /** Builds one part's `extrusions` with 3D booleans, in their order: one boolean for each run of one operation. */
  buildSolid(extrusions: Extrusion[]): Manifold {
    let solid = this.unite([]);
    const layers: Manifold[] = [];
    extrusions.forEach(({ operation, sections }, extrusionIndex) => {
      layers.push(...sections.slice(1).map((upper, index) => this.sweep(sections[index], upper)));
      if (extrusions[extrusionIndex + 1]?.operation === operation) return;
      const operand = this.unite(layers.splice(0));
      solid = this.track(operation === 'add' ? solid.add(operand) : solid.subtract(operand));
    });
    return solid;
  }

  /** A sloped wall is a hull if its sections are convex, and otherwise two steps of equal height. */
  private sweep(lower: Section, upper: Section): Manifold {
    const [a, b] = [lower.footprint, upper.footprint];
    if (a.region === b.region && a.x === b.x && a.y === b.y) return this.createPrism(a, lower.z, upper.z);
    if (this.isConvex(a) && this.isConvex(b)) {
      const points = [lower, upper].flatMap(({ footprint, z }) =>
        resolveFootprint(footprint)[0].map(({ x, y }) => [x, y, z].map((value) => value / GRID_UNITS_PER_MM)),
      );
      return this.track(wasm.Manifold.hull(points as [number, number, number][]));
    }
    const middleZ = (lower.z + upper.z) / 2;
    return this.unite([this.createPrism(a, lower.z, middleZ), this.createPrism(b, middleZ, upper.z)]);
  }

  private isConvex(footprint: Footprint): boolean {
    const section = this.createCrossSection([footprint]);
    return section.area() > 0.9999 * this.track(section.hull()).area();
  }

  private createPrism(footprint: Footprint, bottomZ: number, topZ: number): Manifold {
    const prism = this.track(
      this.createCrossSection([footprint]).extrude((topZ - bottomZ) / GRID_UNITS_PER_MM),
    );
    return this.track(prism.translate([0, 0, bottomZ / GRID_UNITS_PER_MM]));
  }
}

/** Runs `callback` with a scope, and frees its objects afterwards. */
export function withManifold<Result>(callback: (scope: ManifoldScope) => Result): Result {
  const scope = new ManifoldScope();
  try {
    return callback(scope);
  } finally {
    scope.dispose();
  }
}
