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

export function includesText(text: string, searchText: string): boolean {
  return toSortKey(text).includes(toSortKey(searchText.trim()));
}
