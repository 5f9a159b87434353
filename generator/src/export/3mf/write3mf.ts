import type { Slicer } from '../../print/printer';
import type { Task } from '../../task/task';
import type { FilamentChange } from '../oneNozzlePlan';
import type { ExportOptions } from '../options';
import { listDistinctParts, type PrintObject } from '../printObject';
import { ZipWriter } from '../ZipWriter';
import { createPrusaFiles } from './prusaVariant';
import { createStandardFiles } from './standardVariant';
import type { PrintJob, VariantFiles } from './variant';
import { XML_DECLARATION } from './xml';

const MODEL_PATH = '3D/3dmodel.model';
const THUMBNAIL_PATH = 'Metadata/thumbnail.png';

const PACKAGE_SCHEMA = 'http://schemas.openxmlformats.org/package/2006';
const MODEL_RELATIONSHIP = 'http://schemas.microsoft.com/3dmanufacturing/2013/01/3dmodel';
const THUMBNAIL_RELATIONSHIP = `${PACKAGE_SCHEMA}/relationships/metadata/thumbnail`;

const CONTENT_TYPES = `${XML_DECLARATION}<Types xmlns="${PACKAGE_SCHEMA}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="model" ContentType="application/vnd.ms-package.3dmanufacturing-3dmodel+xml"/>
<Default Extension="png" ContentType="image/png"/>
<Default Extension="config" ContentType="application/xml"/>
<Default Extension="xml" ContentType="application/xml"/>
</Types>
`;

const VARIANTS: Record<Slicer, (job: PrintJob) => VariantFiles> = {
  standard: createStandardFiles,
  prusaSlicer2: createPrusaFiles,
};

/** Writes a 3MF package in the variant that `printer.slicer` reads. */
export function* write3mf(
  title: string,
  objects: PrintObject[],
  filamentChange: FilamentChange | null,
  { unit, printer, thumbnailPng }: ExportOptions,
): Task<Uint8Array> {
  const { slicer, isMultiColor } = printer;
  const palette = [...new Set(listDistinctParts(objects).map((part) => part.color))];
  const { model, settings } = VARIANTS[slicer]({
    title,
    objects,
    unit,
    palette,
    isMultiColor,
    filamentChange,
  });

  const zip = new ZipWriter();
  yield* zip.addTextFile('[Content_Types].xml', [CONTENT_TYPES]);
  yield* zip.addTextFile('_rels/.rels', [formatRelationships(thumbnailPng !== undefined)]);
  yield* zip.addTextFile(MODEL_PATH, model);
  for (const [path, xml] of Object.entries(settings)) yield* zip.addTextFile(path, [xml]);
  if (thumbnailPng) yield* zip.addStoredFile(THUMBNAIL_PATH, thumbnailPng);
  return zip.finish();
}

function formatRelationships(hasThumbnail: boolean): string {
  const lines = [`<Relationship Id="model" Target="/${MODEL_PATH}" Type="${MODEL_RELATIONSHIP}"/>`];
  if (hasThumbnail) {
    lines.push(`<Relationship Id="thumbnail" Target="/${THUMBNAIL_PATH}" Type="${THUMBNAIL_RELATIONSHIP}"/>`);
  }
  return `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_SCHEMA}/relationships">\n${lines.join('\n')}\n</Relationships>\n`;
}
