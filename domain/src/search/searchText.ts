import removeAccents from 'remove-accents';

function fold(text: string): string {
  // The library leaves ß alone, and knows accented letters only in their composed form.
  return removeAccents(text.normalize('NFC'))
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/['’]/g, '');
}

/** What a search column holds: the texts without case, accents or apostrophes. */
export function searchTextOf(...texts: (string | null)[]): string {
  return fold(texts.filter(Boolean).join(' '));
}

/** A row matches when its search text contains every one of these. */
export function searchWordsOf(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

/** A tax ID without punctuation or country prefix. Apply it to the stored ID and to the query. */
export function bareTaxId(taxId: string): string {
  return taxId
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^[a-z]{2}(?=[a-z]?\d)/, '');
}
