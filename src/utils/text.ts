export function truncateText(text: string, maxLength: number): string {
  // Array.from splits by code point, so a surrogate pair stays whole.
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}
