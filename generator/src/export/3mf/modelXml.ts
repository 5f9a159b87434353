import type { Mesh } from '../../mesh/mesh';
import { formatTriangles, formatVertices } from '../meshText';
import type { ExportUnit } from '../options';
import { escapeXml, XML_DECLARATION } from './xml';

const CORE_NAMESPACE = 'http://schemas.microsoft.com/3dmanufacturing/core/2015/02';
const UNIT_NAMES: Record<ExportUnit, string> = { mm: 'millimeter', cm: 'centimeter', inch: 'inch' };

interface ModelDocument {
  unit: ExportUnit;
  /** Namespace URIs by prefix. */
  namespaces: Record<string, string>;
  metadata: Record<string, string>;
  /** The content of `<resources>`. */
  resources: Iterable<string>;
  /** The objects to print. Their vertices are in bed coordinates, so the items need no transform. */
  buildObjectIds: number[];
}

export function* formatModel(model: ModelDocument): Iterable<string> {
  const namespaces = Object.entries(model.namespaces).map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`);
  const metadata = Object.entries(model.metadata).map(
    ([name, value]) => `<metadata name="${name}">${escapeXml(value)}</metadata>\n`,
  );
  const items = model.buildObjectIds.map((id) => `<item objectid="${id}"/>\n`);

  yield XML_DECLARATION;
  yield `<model unit="${UNIT_NAMES[model.unit]}" xml:lang="en-US" xmlns="${CORE_NAMESPACE}" ${namespaces.join(' ')}>\n`;
  yield `${metadata.join('')}<resources>\n`;
  yield* model.resources;
  yield `</resources>\n<build>\n${items.join('')}</build>\n</model>\n`;
}

/** Yields one `<mesh>` element, in which the vertices and triangles of each of `meshes` are contiguous. */
export function* formatMesh(meshes: Mesh[], unit: ExportUnit): Iterable<string> {
  yield '<mesh>\n<vertices>\n';
  for (const mesh of meshes) {
    yield* formatVertices(mesh, unit, (x, y, z) => `<vertex x="${x}" y="${y}" z="${z}"/>\n`);
  }
  yield '</vertices>\n<triangles>\n';
  let firstIndex = 0;
  for (const mesh of meshes) {
    yield* formatTriangles(mesh, firstIndex, (a, b, c) => `<triangle v1="${a}" v2="${b}" v3="${c}"/>\n`);
    firstIndex += mesh.positions.length / 3;
  }
  yield '</triangles>\n</mesh>\n';
}
