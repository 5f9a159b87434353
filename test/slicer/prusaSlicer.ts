import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const EXECUTABLE = process.env.PRUSA_SLICER ?? 'prusa-slicer';
const BED_SHAPE = '0x0,256x0,256x256,0x256';

/** The counters that `--info` prints only if loading the mesh changed it or found it open. */
const REPAIR_COUNTERS =
  /^(open_edges|degenerate_facets|edges_fixed|facets_removed|facets_reversed|backwards_edges) =/m;

/**
 * Slices an exported file where it lies on a 256 mm bed. With `supports`, the slicer adds them
 * wherever it finds an overhang that it cannot bridge.
 */
export function sliceFile(
  file,
  { extruderCount = 1, layerHeightMm = 0.2, supports = false, rotationXDegrees = 0 } = {},
) {
  return withTemporaryCopy(file, async (inputPath) => {
    const outputPath = `${inputPath}.gcode`;
    const nozzleDiameters = Array(extruderCount).fill(0.4).join();
    await runPrusaSlicer([
      ...['--export-gcode', inputPath, '--output', outputPath, '--dont-arrange', '--bed-shape', BED_SHAPE],
      ...['--layer-height', layerHeightMm, '--first-layer-height', layerHeightMm],
      ...['--nozzle-diameter', nozzleDiameters, '--skirts', 0],
      ...(rotationXDegrees ? ['--rotate-x', rotationXDegrees, '--center', '128,128'] : []),
      ...(supports ? ['--support-material', '--support-material-auto', '--dont-support-bridges'] : []),
    ]);
    return parseLayers(await readFile(outputPath, 'utf8'));
  });
}

/** Returns what PrusaSlicer reports about each object in an exported file. */
export function inspectFile(file) {
  return withTemporaryCopy(file, async (inputPath) => {
    const reports = (await runPrusaSlicer(['--info', inputPath]))
      .split(`[${path.basename(inputPath)}]`)
      .slice(1);
    return reports.map((report) => ({
      isManifold: report.includes('manifold = yes'),
      needsRepair: REPAIR_COUNTERS.test(report),
      sizeMm: Array.from(report.matchAll(/^size_[xyz] = (\S+)/gm), (match) => Number(match[1])),
    }));
  });
}

/** A layer's `tools` are those that extrude in it, counted from 0. */
function parseLayers(gcode) {
  let activeTool = 0;
  const sections = gcode.split(';LAYER_CHANGE\n').slice(1);
  return sections.map((section, index) => {
    const tools = new Set();
    for (const line of section.split('\n')) {
      if (/^T\d+$/.test(line)) activeTool = Number(line.slice(1));
      else if (/^G1 X\S+ Y\S+ E[\d.]/.test(line)) tools.add(activeTool);
    }
    return {
      number: index + 1,
      heightMm: Number(/^;Z:(\S+)/.exec(section)[1]),
      tools: [...tools].sort(),
      hasFilamentChange: /^M600$/m.test(section),
      featureTypes: [...new Set(Array.from(section.matchAll(/^;TYPE:(.+)$/gm), (match) => match[1]))],
    };
  });
}

async function withTemporaryCopy(file, readResult) {
  const directory = await mkdtemp(path.join(tmpdir(), 'label-slicer-'));
  try {
    const inputPath = path.join(directory, `input.${file.extension}`);
    await writeFile(inputPath, file.bytes);
    return await readResult(inputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function runPrusaSlicer(commandArguments) {
  try {
    return (await promisify(execFile)(EXECUTABLE, commandArguments.map(String))).stdout;
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error(`PrusaSlicer not found at "${EXECUTABLE}": install it, or set PRUSA_SLICER to its path`, {
      cause: error,
    });
  }
}
