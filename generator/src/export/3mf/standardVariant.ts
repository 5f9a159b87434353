import type { Part } from '../../model/model';
import { formatMesh, formatModel } from './modelXml';
import { getExtruderIndex, type PrintJob, type VariantFiles } from './variant';
import { escapeXml, XML_DECLARATION } from './xml';

/** Must not be a slicer's name, which would make that slicer read the file as one of its projects. */
const APPLICATION_NAME = 'Label Designer';

/** Bambu Studio finds the colour group by the prefix `m`, not by its namespace. */
const NAMESPACES = {
  m: 'http://schemas.microsoft.com/3dmanufacturing/material/2015/02',
  cura: 'http://software.ultimaker.com/xml/cura/3mf/2015/10',
};

const COLOR_GROUP_ID = 1;

/** An object of components with their resource ids. Slicers would drop separate build items to the bed. */
interface Assembly {
  id: number;
  name: string;
  components: { id: number; part: Part }[];
}

/** The variant for Bambu Studio, OrcaSlicer, Cura and print services: a coloured mesh object for each part. */
export function createStandardFiles(job: PrintJob): VariantFiles {
  let lastId = COLOR_GROUP_ID;
  const assemblies = job.objects.map(({ name, parts }): Assembly => {
    const components = parts.map((part) => ({ id: ++lastId, part }));
    return { id: ++lastId, name: escapeXml(name), components };
  });
  return {
    model: formatModel({
      unit: job.unit,
      namespaces: NAMESPACES,
      metadata: { Title: job.title, Application: APPLICATION_NAME },
      resources: formatResources(job, assemblies),
      buildObjectIds: assemblies.map(({ id }) => id),
    }),
    settings: { 'Metadata/model_settings.config': formatModelSettings(job, assemblies) },
  };
}

function* formatResources(job: PrintJob, assemblies: Assembly[]): Iterable<string> {
  const colors = job.palette.map((color) => `<m:color color="${color}"/>`);
  yield `<m:colorgroup id="${COLOR_GROUP_ID}">${colors.join('')}</m:colorgroup>\n`;

  for (const { id, name, components } of assemblies) {
    for (const component of components) yield* formatPartObject(job, component.id, component.part);
    const references = components.map((component) => `<component objectid="${component.id}"/>`);
    yield `<object id="${id}" name="${name}" type="model"><components>${references.join('')}</components></object>\n`;
  }
}

function* formatPartObject(job: PrintJob, id: number, part: Part): Iterable<string> {
  const colorIndex = job.palette.indexOf(part.color);
  yield `<object id="${id}" name="${part.name}" type="model" pid="${COLOR_GROUP_ID}" pindex="${colorIndex}">\n`;
  yield `<metadatagroup><metadata name="cura:extruder_nr">${getExtruderIndex(job, part)}</metadata></metadatagroup>\n`;
  yield* formatMesh([part.mesh], job.unit);
  yield '</object>\n';
}

/** Bambu Studio and OrcaSlicer read the names and extruders from this file. */
function formatModelSettings(job: PrintJob, assemblies: Assembly[]): string {
  const lines = assemblies.flatMap(({ id, name, components }) => [
    `<object id="${id}">`,
    `<metadata key="name" value="${name}"/>`,
    ...components.flatMap((component) => [
      `<part id="${component.id}" subtype="normal_part">`,
      `<metadata key="name" value="${component.part.name}"/>`,
      `<metadata key="extruder" value="${getExtruderIndex(job, component.part) + 1}"/>`,
      '</part>',
    ]),
    '</object>',
  ]);
  return `${XML_DECLARATION}<config>\n${lines.join('\n')}\n</config>\n`;
}
