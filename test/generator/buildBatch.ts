import { createBatchList } from '@label-designer/generator/batch/createBatchList';
import { exportBatch } from '@label-designer/generator/batch/exportBatch';
import { parseListText } from '@label-designer/generator/batch/parseList';
import { planBatch } from '@label-designer/generator/batch/planBatch';
import { DEFAULT_PRINTER } from '@label-designer/generator/print/printer';
import { runTask } from '@label-designer/generator/task/task';
import { fonts } from './buildDesign';

/** `printer` overrides the default's fields. */
export async function planList(design, listText, { printer = {}, letterSizing = 'same' } = {}) {
  await fonts.loadFonts(listText, design.fontId);
  const list = { ...createBatchList(parseListText(listText), design), letterSizing };
  return runTask(planBatch(design, list, { ...DEFAULT_PRINTER, ...printer }, fonts));
}

export async function exportList(design, listText, format, { printer = {} } = {}) {
  const { plan } = await planList(design, listText, { printer });
  const options = { format, unit: 'mm', printer: { ...DEFAULT_PRINTER, ...printer } };
  return runTask(exportBatch('Tags', plan, options, fonts));
}
