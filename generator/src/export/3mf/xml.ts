export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
};

/** Control characters, unpaired surrogates and noncharacters. XML can hold few of them, even escaped. */
const UNPRINTABLE_CHARACTERS = /[^\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns `text` on one line, safe as an element's content and as an attribute's value. */
export function escapeXml(text: string): string {
  return text.replace(UNPRINTABLE_CHARACTERS, ' ').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
