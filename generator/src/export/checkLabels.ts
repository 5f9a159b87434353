import { checkMesh, MAX_TRIANGLE_COUNT, type MeshDefect } from '../mesh/checkMesh';
import { countTriangles, type Mesh } from '../mesh/mesh';
import type { Model } from '../model/model';
import type { Task } from '../task/task';
import { fusePiece } from './fusePiece';
import type { ExportFormat } from './options';

/** `message` is shown to the user and names the cause. */
export interface BlockedExport {
  ok: false;
  message: string;
}

export type LabelCheck = { ok: true; triangleCount: number } | BlockedExport;

interface NamedMesh {
  /** What the user calls this mesh, such as "text". */
  subject: string;
  mesh: Mesh;
}

const DEFECT_CAUSES: Record<MeshDefect, string> = {
  empty: 'has no surface',
  tooManyTriangles: 'has too many triangles',
  degenerateTriangle: 'has a triangle with no area',
  openEdge: 'is not closed: its surface has a gap',
  nonManifoldEdge: 'is not manifold: two of its surfaces meet along an edge',
  nonManifoldVertex: 'is not manifold: two of its surfaces meet at a point',
};

/** The Export sheet checks a model when it opens, so that the export itself need not check it again. */
const validMeshes = new WeakSet<Mesh>();

/** Checks the meshes that a file of `format` would hold: the fused solids for STL, otherwise the parts. */
export function* checkLabels(
  labels: { name: string; model: Model }[],
  format: ExportFormat,
): Task<LabelCheck> {
  const meshes: NamedMesh[] = [];
  for (const { name, model } of labels) {
    const owner = labels.length > 1 ? ` of “${name}”` : '';
    for (const { subject, mesh } of yield* listMeshes(model, format)) {
      meshes.push({ subject: subject + owner, mesh });
    }
  }

  const triangleCount = meshes.reduce((total, { mesh }) => total + countTriangles(mesh), 0);
  if (triangleCount > MAX_TRIANGLE_COUNT) return { ok: false, message: describeExcess(triangleCount) };

  for (const { subject, mesh } of meshes) {
    if (validMeshes.has(mesh)) continue;
    const defect = yield* checkMesh(mesh);
    if (defect) return { ok: false, message: describeDefect(subject, defect) };
    validMeshes.add(mesh);
  }
  return { ok: true, triangleCount };
}

function* listMeshes(model: Model, format: ExportFormat): Task<NamedMesh[]> {
  const meshes: NamedMesh[] = [];
  for (const piece of model.pieces) {
    if (format === 'stl') meshes.push({ subject: piece.name, mesh: yield* fusePiece(piece) });
    else meshes.push(...piece.parts.map(({ name, mesh }) => ({ subject: name, mesh })));
  }
  return meshes;
}

function describeExcess(triangleCount: number): string {
  const [count, limit] = [triangleCount, MAX_TRIANGLE_COUNT].map((value) => value.toLocaleString('en-GB'));
  return `This model has ${count} triangles, and the limit is ${limit}. Try less text or a simpler font.`;
}

function describeDefect(subject: string, defect: MeshDefect): string {
  return `The ${subject} ${DEFECT_CAUSES[defect]}, so it would not print correctly. Try a slightly different size or another font.`;
}
