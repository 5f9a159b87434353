import { getTemplate } from '@label-designer/generator/design/templates';
import { decode as decodePng } from 'fast-png';
import { expect, test } from 'vitest';
import { pressButton } from '../../scripts/lib/browser/userActions';
import { useBrowser } from './support/useBrowser';

const openApp = useBrowser();
const { colors } = getTemplate('keychain').defaults;
const CENTER = { x: 195, y: 190 };
/** The part of the viewport between the Editor's header and its chips. */
const MODEL_AREA = { x: 0, y: 70, width: 390, height: 205 };

/** Returns how many pixels of the viewport have exactly `color`. */
async function countPixels(page, color: string) {
  const { data, channels } = decodePng(await page.screenshot({ clip: MODEL_AREA }));
  const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += channels) {
    if (data[offset] === red && data[offset + 1] === green && data[offset + 2] === blue) pixelCount++;
  }
  return pixelCount;
}

async function openKeychain() {
  const page = await openApp();
  await pressButton(page, 'Keychain');
  await page.getByRole('button', { name: 'Ready to print' }).waitFor();
  const countBasePixels = () => countPixels(page, colors.base);
  await expect.poll(countBasePixels).toBeGreaterThan(0);
  return { page, countBasePixels, initialPixelCount: await countBasePixels() };
}

test('each part shows in its true colour', async () => {
  const { page } = await openKeychain();
  for (const color of Object.values(colors)) expect(await countPixels(page, color)).toBeGreaterThan(500);
});

test('the mouse wheel zooms', async () => {
  const { page, countBasePixels, initialPixelCount } = await openKeychain();
  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.wheel(0, 300);
  await expect.poll(countBasePixels).toBeLessThan(0.6 * initialPixelCount);
});

test('an upward drag with the mouse turns the text out of sight', async () => {
  const { page } = await openKeychain();
  await page.mouse.move(CENTER.x, 275);
  await page.mouse.down();
  await page.mouse.move(CENTER.x, 0, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => countPixels(page, colors.text)).toBe(0);
});

test('the model is drawn again after a screen has covered the Editor', async () => {
  const { page, countBasePixels, initialPixelCount } = await openKeychain();
  await pressButton(page, 'Export');
  await pressButton(page, 'Close');
  await expect.poll(countBasePixels).toBe(initialPixelCount);
});
