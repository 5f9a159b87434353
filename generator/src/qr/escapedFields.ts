/** Splits `text` at each `separator` that no backslash escapes. The parts stay escaped. */
export function splitEscaped(text: string, separator: string): string[] {
  const parts = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\\') {
      index++;
    } else if (text[index] === separator) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  return [...parts, text.slice(startIndex)];
}

export function removeEscapes(text: string): string {
  return text.replace(/\\([\s\S])/g, '$1');
}

/** Returns the escaped value of the `NAME:value` field called `name`, or '' if there is none. */
export function findFieldValue(fields: string[], name: string): string {
  return fields.find((field) => field.startsWith(`${name}:`))?.slice(name.length + 1) ?? '';
}
