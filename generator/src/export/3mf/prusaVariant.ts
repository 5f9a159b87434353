import { countTriangles } from '../../mesh/mesh';
import type { FilamentChange } from '../oneNozzlePlan';
import type { PrintObject } from '../printObject';
import { formatMesh, formatModel } from './modelXml';
import { getExtruderIndex, type PrintJob, type VariantFiles } from './variant';
import { escapeXml, XML_DECLARATION } from './xml';

const NAMESPACES = { slic3rpe: 'http://schemas.slic3r.org/3mf/2017/06' };
const COLOR_CHANGE_TYPE = 0;

/**
 * The variant for PrusaSlicer 2, which drops components to the bed. Each label is one mesh, and a
 * settings file divides its triangles into parts.
 */
export function createPrusaFiles(job: PrintJob): VariantFiles {
  const settings: Record<string, string> = { 'Metadata/Slic3r_PE_model.config': formatModelConfig(job) };
  if (job.filamentChange) {
    settings['Metadata/Prusa_Slicer_custom_gcode_per_print_z.xml'] = formatColorChange(job.filamentChange);
  }
  return {
    model: formatModel({
      unit: job.unit,
      namespaces: NAMESPACES,
      metadata: { 'slic3rpe:Version3mf': '1', Title: job.title },
      resources: formatResources(job),
      buildObjectIds: job.objects.map((_, index) => getObjectId(index)),
    }),
    settings,
  };
}

function getObjectId(objectIndex: number): number {
  return objectIndex + 1;
}

function* formatResources({ objects, unit }: PrintJob): Iterable<string> {
  for (const [index, { name, parts }] of objects.entries()) {
    const meshes = parts.map((part) => part.mesh);
    yield `<object id="${getObjectId(index)}" name="${escapeXml(name)}" type="model">\n`;
    yield* formatMesh(meshes, unit);
    yield '</object>\n';
  }
}

function formatModelConfig(job: PrintJob): string {
  const lines = job.objects.flatMap((object, index) => [
    `<object id="${getObjectId(index)}" instances_count="1">`,
    `<metadata type="object" key="name" value="${escapeXml(object.name)}"/>`,
    ...formatVolumes(job, object),
    '</object>',
  ]);
  return `${XML_DECLARATION}<config>\n${lines.join('\n')}\n</config>\n`;
}

function* formatVolumes(job: PrintJob, object: PrintObject): Iterable<string> {
  let firstTriangle = 0;
  for (const part of object.parts) {
    const lastTriangle = firstTriangle + countTriangles(part.mesh) - 1;
    yield `<volume firstid="${firstTriangle}" lastid="${lastTriangle}">`;
    yield `<metadata type="volume" key="name" value="${part.name}"/>`;
    yield '<metadata type="volume" key="volume_type" value="ModelPart"/>';
    yield `<metadata type="volume" key="extruder" value="${getExtruderIndex(job, part) + 1}"/>`;
    yield '</volume>';
    firstTriangle = lastTriangle + 1;
  }
}

/** `print_z` is in millimetres whatever the model's unit is. */
function formatColorChange({ heightMm, colorAbove }: FilamentChange): string {
  const lines = [
    '<custom_gcodes_per_print_z>',
    `<code print_z="${heightMm}" type="${COLOR_CHANGE_TYPE}" extruder="1" color="${colorAbove}" extra="" gcode="M600"/>`,
    '<mode value="SingleExtruder"/>',
    '</custom_gcodes_per_print_z>',
  ];
  return `${XML_DECLARATION}${lines.join('\n')}\n`;
}
