import type { Part } from '../model/model';
import type { Task } from '../task/task';
import { createFileStem } from './fileName';
import { formatTriangles, formatVertices } from './meshText';
import type { ExportUnit } from './options';
import { listDistinctParts, type PrintObject } from './printObject';
import { ZipWriter } from './ZipWriter';

/** Writes a ZIP archive of `stem`.obj and `stem`.mtl, with a group and a material for each part. */
export function* writeObj(stem: string, objects: PrintObject[], unit: ExportUnit): Task<Uint8Array> {
  const materialPath = `${stem}.mtl`;
  const zip = new ZipWriter();
  yield* zip.addTextFile(`${stem}.obj`, formatObj(objects, materialPath, unit));
  yield* zip.addTextFile(materialPath, listDistinctParts(objects).map(formatMaterial));
  return zip.finish();
}

function* formatObj(objects: PrintObject[], materialPath: string, unit: ExportUnit): Iterable<string> {
  yield `# Unit: ${unit}\nmtllib ${materialPath}\n`;
  let firstVertexNumber = 1;
  for (const object of objects) {
    yield `o ${createFileStem(object.name)}\n`;
    for (const { name, mesh } of object.parts) {
      yield `g ${name}\nusemtl ${name}\n`;
      yield* formatVertices(mesh, unit, (x, y, z) => `v ${x} ${y} ${z}\n`);
      yield* formatTriangles(mesh, firstVertexNumber, (a, b, c) => `f ${a} ${b} ${c}\n`);
      firstVertexNumber += mesh.positions.length / 3;
    }
  }
}

function formatMaterial({ name, color }: Part): string {
  const channels = [color.slice(1, 3), color.slice(3, 5), color.slice(5, 7)];
  const diffuseColor = channels.map((channel) => (parseInt(channel, 16) / 255).toFixed(6)).join(' ');
  return `newmtl ${name}\nKd ${diffuseColor}\nd 1\nillum 1\n`;
}
