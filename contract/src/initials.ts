/** "Oda van Brenn" gives "OB". Stands in for a missing portrait. */
export function initials(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap(word => /[\p{L}\p{N}]\p{M}*/u.exec(word)?.[0] ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)]
    .join('')
    .toUpperCase();
}
