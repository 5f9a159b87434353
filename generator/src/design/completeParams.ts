import { designParamsSchema, type DesignParams } from './params';
import { findTemplate, getTemplate } from './templates';

const FALLBACK_TEMPLATE_ID = 'nameplate';

/** The parameters of a stored design, in which any field may be missing. */
export const storedParamsSchema = designParamsSchema
  .merge({ colors: designParamsSchema.get('colors').partial() })
  .partial();

export type StoredParams = typeof storedParamsSchema.infer;

/** Returns `stored` with its missing fields taken from its template. */
export function completeParams(templateId: string, stored: StoredParams): DesignParams {
  const { defaults } = findTemplate(templateId) ?? getTemplate(FALLBACK_TEMPLATE_ID);
  return { ...defaults, ...stored, colors: { ...defaults.colors, ...stored.colors } };
}
