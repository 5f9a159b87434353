import { TEMPLATE_THUMBNAILS } from '../../../assets/templates';

/** Returns the bundled picture of a template, or `null` for a template that this release lacks. */
export function getTemplateThumbnail(templateId: string): number | null {
  return TEMPLATE_THUMBNAILS.get(templateId) ?? null;
}
