import { toMillimetres } from '../geometry/grid';
import type { Contour, Region } from '../geometry/region';
import { triangulateContours, triangulateRegion } from '../geometry/triangulate';
import type { Task } from '../task/task';
import type { Extrusion, Section } from './extrusion';
import type { Mesh } from './mesh';
import { MeshBuilder, type Ring } from './MeshBuilder';
import { stitchContours } from './stitchContours';

/** A ring with the signed sums of the surfaces that meet at it. Opposite surfaces sum to 0 and vanish. */
interface WeightedRing extends Ring {
  /** 1 if the ring bounds a face that points up, -1 for one that points down. */
  weight: number;
  /** The vertical walls that start here, less those that end here. */
  wallDelta: number;
  /** The rings of the same contour at the same position, this one included. */
  column: WeightedRing[];
}

/** The bottom or top of an extrusion. */
interface Cap {
  region: Region;
  rings: WeightedRing[];
}

/** Larger than any y coordinate, so that `x * POSITION_KEY_BASE + y` identifies a position. */
const POSITION_KEY_BASE = 2 ** 24;
const EXTRUSIONS_PER_STEP = 128;

/**
 * Returns the closed boundary of the signed sum of `extrusions`. All extrusions of a piece give its
 * fused solid, and those of one part give that part.
 */
export function* meshExtrusions(extrusions: Extrusion[]): Task<Mesh> {
  const boundary = new Boundary();
  for (let index = 0; index < extrusions.length; index++) {
    boundary.addExtrusion(extrusions[index]);
    if ((index + 1) % EXTRUSIONS_PER_STEP === 0) yield;
  }
  return yield* boundary.buildMesh();
}

class Boundary {
  private readonly builder = new MeshBuilder();
  private readonly columnsByContour = new Map<Contour, Map<number, WeightedRing[]>>();
  private readonly columns: WeightedRing[][] = [];
  private readonly capsByZ = new Map<number, Cap[]>();

  addExtrusion({ operation, sections }: Extrusion): void {
    const sign = operation === 'add' ? 1 : -1;
    let lowerRings = this.getRings(sections[0]);
    this.addCap(sections[0], lowerRings, -sign);
    for (let index = 1; index < sections.length; index++) {
      const upperRings = this.getRings(sections[index]);
      if (upperRings.length !== lowerRings.length || sections[index].z <= sections[index - 1].z) {
        throw new Error(`sections[${index}] must be above sections[${index - 1}] and have as many contours`);
      }
      for (let ringIndex = 0; ringIndex < lowerRings.length; ringIndex++) {
        this.addWall(lowerRings[ringIndex], upperRings[ringIndex], sign);
      }
      lowerRings = upperRings;
    }
    this.addCap(sections[sections.length - 1], lowerRings, sign);
  }

  *buildMesh(): Task<Mesh> {
    for (const column of this.columns) this.meshVerticalWalls(column);
    for (const [z, caps] of this.capsByZ) yield* this.meshFace(z, caps);
    return yield* this.builder.buildMesh();
  }

  private getRings({ footprint: { region, x, y }, z }: Section): WeightedRing[] {
    return region.map((contour) => {
      const column = this.getColumn(contour, x * POSITION_KEY_BASE + y);
      let index = 0;
      while (index < column.length && column[index].z < z) index++;
      if (column[index]?.z !== z) {
        column.splice(index, 0, { contour, x, y, z, firstVertex: -1, weight: 0, wallDelta: 0, column });
      }
      return column[index];
    });
  }

  /** Returns the rings of `contour` at a position, in ascending z. */
  private getColumn(contour: Contour, positionKey: number): WeightedRing[] {
    let columnByPosition = this.columnsByContour.get(contour);
    if (!columnByPosition) {
      columnByPosition = new Map();
      this.columnsByContour.set(contour, columnByPosition);
    }
    let column = columnByPosition.get(positionKey);
    if (!column) {
      column = [];
      columnByPosition.set(positionKey, column);
      this.columns.push(column);
    }
    return column;
  }

  private addCap({ footprint, z }: Section, rings: WeightedRing[], weight: number): void {
    for (const ring of rings) ring.weight += weight;
    const caps = this.capsByZ.get(z) ?? [];
    caps.push({ region: footprint.region, rings });
    this.capsByZ.set(z, caps);
  }

  private addWall(lower: WeightedRing, upper: WeightedRing, sign: number): void {
    if (lower.column === upper.column) {
      lower.wallDelta += sign;
      upper.wallDelta -= sign;
    } else {
      this.meshWall(lower, upper, sign);
    }
  }

  private meshVerticalWalls(column: WeightedRing[]): void {
    let lower = column[0];
    let wallWeight = 0;
    for (const ring of column) {
      if (ring.wallDelta === 0) continue;
      if (wallWeight !== 0) this.meshWall(lower, ring, wallWeight);
      wallWeight += ring.wallDelta;
      lower = ring;
    }
  }

  private meshWall(lower: Ring, upper: Ring, weight: number): void {
    this.builder.addSurface([lower, upper], stitchContours(lower.contour, upper.contour), weight < 0);
  }

  private *meshFace(z: number, allCaps: Cap[]): Task<void> {
    const caps = allCaps.filter(({ rings }) => rings.some((ring) => ring.weight !== 0));
    const rings = [...new Set(caps.flatMap((cap) => cap.rings))];

    // Caps that all point the same way cannot overlap, so each uses its region's cached triangles.
    if (rings.every((ring) => ring.weight === rings[0].weight)) {
      for (const cap of caps) {
        this.builder.addSurface(
          cap.rings,
          triangulateRegion(cap.region) ?? rejectFace(z),
          rings[0].weight < 0,
        );
      }
      return;
    }
    const boundaryRings = rings.filter((ring) => ring.weight !== 0);
    const { positive, negative } = (yield* triangulateContours(boundaryRings)) ?? rejectFace(z);
    if (positive.length > 0) this.builder.addSurface(boundaryRings, positive, false);
    if (negative.length > 0) this.builder.addSurface(boundaryRings, negative, true);
  }
}

function rejectFace(z: number): never {
  throw new Error(`The contours at z = ${toMillimetres(z)} mm touch, cross or are misoriented`);
}
