import { writeFile } from 'node:fs/promises';
import type { DesignParams } from '@label-designer/generator/design/params';
import { getTemplate, TEMPLATES } from '@label-designer/generator/design/templates';
import { buildModel } from '@label-designer/generator/model/buildModel';
import { runTask } from '@label-designer/generator/task/task';
import {
  renderPixels,
  type PictureOptions,
} from '@label-designer/app/src/features/thumbnail/renderThumbnail';
import sharp, { type Sharp } from 'sharp';
import { createNodeFontLibrary } from '../lib/createNodeFontLibrary';

const ASSETS_URL = new URL('../../app/assets/', import.meta.url);
const TEMPLATES_URL = new URL('templates/', ASSETS_URL);

/** A gallery card's picture on a screen with three pixels to the point. */
const THUMBNAIL_SIZE = { width: 540, height: 432 };
const ICON_BACKGROUND = '#E8431F';
const ICON_PARAMS: DesignParams = {
  ...getTemplate('keychain').defaults,
  text: 'Aa',
  fontId: 'fredoka',
  fontSizeMm: 20,
  shape: 'tag',
  autoWidth: false,
  widthMm: 52,
  heightMm: 36,
  cornerRadiusMm: 7,
  baseThicknessMm: 4.5,
  reliefMm: 2,
  holeDiameterMm: 6,
  border: false,
  colors: { base: '#FFF8EE', text: '#16181D', border: '#16181D' },
};
const SPLASH_PARAMS = { ...ICON_PARAMS, colors: { base: '#E8431F', text: '#FFF8EE', border: '#FFF8EE' } };

const fonts = createNodeFontLibrary();

async function renderDesign(params: DesignParams, options: PictureOptions) {
  await fonts.loadFonts(params.text, params.fontId);
  const result = runTask(buildModel(params, fonts));
  if (!result.ok)
    throw new Error(`The design "${params.text}" does not build: ${JSON.stringify(result.errors)}`);
  const pixels = runTask(renderPixels(result.model, { supersampling: 4, ...options }));
  return sharp(pixels, { raw: { width: options.width, height: options.height, channels: 4 } });
}

/** A palette makes the file several times smaller, and flat colours need few entries. */
async function writePng(image: Sharp, url: URL): Promise<void> {
  await writeFile(url, await image.png({ palette: true, dither: 0 }).toBuffer());
}

async function writeTemplateThumbnails(): Promise<void> {
  for (const { id, defaults } of TEMPLATES) {
    await writePng(await renderDesign(defaults, THUMBNAIL_SIZE), new URL(`${id}.png`, TEMPLATES_URL));
  }

  const toIdentifier = (id: string) => id.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const lines = [
    '// Written by `npm run render-assets`.',
    ...TEMPLATES.map(({ id }) => `import ${toIdentifier(id)} from './${id}.png';`),
    '',
    'export const TEMPLATE_THUMBNAILS = new Map([',
    ...TEMPLATES.map(({ id }) => `  ['${id}', ${toIdentifier(id)}],`),
    ']);',
    '',
  ];
  await writeFile(new URL('index.ts', TEMPLATES_URL), lines.join('\n'));
}

async function writeIcons(): Promise<void> {
  const size = { width: 1024, height: 1024 };
  const icon = await renderDesign(ICON_PARAMS, { ...size, fillRatio: 0.8 });
  await writePng(icon.flatten({ background: ICON_BACKGROUND }), new URL('icon.png', ASSETS_URL));
  // Android masks both of these to a circle of about 60% of their width.
  await writePng(
    await renderDesign(ICON_PARAMS, { ...size, fillRatio: 0.52 }),
    new URL('adaptive-icon.png', ASSETS_URL),
  );
  await writePng(
    await renderDesign(SPLASH_PARAMS, { ...size, fillRatio: 0.8 }),
    new URL('splash.png', ASSETS_URL),
  );
}

await writeTemplateThumbnails();
await writeIcons();
