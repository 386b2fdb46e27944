export interface Html {
  readonly markup: string;
}

/** Strings and numbers are text. `null`, `undefined` and `false` print nothing. */
export type Content = Html | string | number | null | undefined | false | Content[];

function markupOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (Array.isArray(content)) return content.map(markupOf).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template that escapes every value put into it, other than the result of another `html`. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  let markup = '';
  for (const [index, part] of parts.entries()) markup += part + markupOf(values[index]);
  return { markup };
}
