import { CATEGORY_NAMES, type Template, type TemplateCategory } from './template';
import { ACCESSIBILITY_TEMPLATES } from './templateDefinitions/accessibility';
import { BRICK_TEMPLATES } from './templateDefinitions/bricks';
import { KEYCHAIN_TEMPLATES } from './templateDefinitions/keychains';
import { LABEL_TEMPLATES } from './templateDefinitions/labels';
import { ORGANIZER_TEMPLATES } from './templateDefinitions/organizers';
import { QR_TEMPLATES } from './templateDefinitions/qr';

/** These open the gallery, in this order, so that its first screens show every kind of label. */
const FEATURED_IDS = [
  'keychain',
  'nameplate',
  'plant-label',
  'qr-stand',
  'braille-tag',
  'brick-label',
  'name-keychain',
  'cable-tag',
];

function getGalleryRank({ id }: Template): number {
  return FEATURED_IDS.includes(id) ? FEATURED_IDS.indexOf(id) : FEATURED_IDS.length;
}

/** Every template, in gallery order. */
export const TEMPLATES: Template[] = [
  ...KEYCHAIN_TEMPLATES,
  ...LABEL_TEMPLATES,
  ...ORGANIZER_TEMPLATES,
  ...QR_TEMPLATES,
  ...ACCESSIBILITY_TEMPLATES,
  ...BRICK_TEMPLATES,
].sort((first, second) => getGalleryRank(first) - getGalleryRank(second));

export function findTemplate(id: string): Template | undefined {
  return TEMPLATES.find((template) => template.id === id);
}

export function getTemplate(id: string): Template {
  const template = findTemplate(id);
  if (!template) throw new Error(`Unknown template id "${id}"`);
  return template;
}

/** Returns the templates in `category` whose name, category or keywords contain every word of `query`. */
export function searchTemplates(query: string, category: TemplateCategory | null): Template[] {
  const words = query.toLowerCase().split(/\s+/);
  return TEMPLATES.filter((template) => {
    if (category !== null && template.category !== category) return false;
    const terms = [template.name, CATEGORY_NAMES[template.category], ...template.keywords];
    const searchText = terms.join(' ').toLowerCase();
    return words.every((word) => searchText.includes(word));
  });
}
