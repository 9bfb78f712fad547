/** Also maps compatibility forms, such as full-width digits, to their plain characters. */
export function removeAccents(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '');
}

/** Orders names regardless of letter case and accents. */
export function toSortKey(name: string): string {
  return removeAccents(name).toLowerCase();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Each word of the key has a space before it. `U.S.A.` is one word. */
function toWordKey(text: string): string {
  const words =
    toSortKey(text)
      .replaceAll('.', '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => ` ${word}`).join('');
}

/** Whether `text` has `searchText` at the start of a word, regardless of case and accents. */
export function includesWordPrefix(text: string, searchText: string): boolean {
  return toWordKey(text).includes(toWordKey(searchText));
}
