import { LRUCache } from 'lru-cache';
import type { Queryable } from '../platform/database';

/** Words that do not make a newsroom's name a different name, as in "Gazette Official". */
const STAFF_WORDS = /official|staff|team|admin|moderator|editor/g;
/** The Cyrillic, Greek, Armenian and small-capital letters, and the digits, that resemble each Latin letter. */
const HOMOGLYPHS_BY_LETTER = {
  a: 'аАαΑɑᴀ',
  b: 'вВьЬΒβʙ',
  c: 'сСᴄ',
  d: 'ԁᴅ',
  e: 'еЕΕεᴇ',
  f: 'Ϝꜰ',
  g: 'Ԍɡɢց',
  h: 'һнНΗհʜ',
  i: 'іІιΙıɪ',
  j: 'јЈϳᴊ',
  k: 'кКκΚᴋ',
  l: 'ӏӀʟ1',
  m: 'мМΜᴍ',
  n: 'пηΝոɴ',
  o: 'оОοΟօՕᴏ0',
  p: 'рРρΡᴘ',
  q: 'ԛԚ',
  r: 'гʀ',
  s: 'ѕЅꜱ',
  t: 'тТτΤᴛ',
  u: 'υսՍᴜ',
  v: 'ѵѴνᴠ',
  w: 'ԝԜωᴡ',
  x: 'хХχΧ',
  y: 'уУүҮγΥʏ',
  z: 'Ζᴢ',
};
const LETTERS_BY_HOMOGLYPH = new Map(
  Object.entries(HOMOGLYPHS_BY_LETTER).flatMap(([letter, homoglyphs]) =>
    [...homoglyphs].map(homoglyph => [homoglyph, letter]),
  ),
);

/** Also treats "I" and "l" as each other where the case is unusual, because sans-serif fonts draw them alike. */
function replaceHomoglyphs(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/(?<=\p{Ll})I/gu, 'l')
    .replace(/(?<![\p{L}\p{M}])l/gu, 'I')
    .replace(
      /./gu,
      character => LETTERS_BY_HOMOGLYPH.get(character) ?? character,
    );
}

/** Keeps only the letters and digits of `name`, without case, accents or width. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, '');
}

/** Two names can be mistaken for each other if they share one of these keys. */
function buildComparisonKeys(name: string): string[] {
  return [name, replaceHomoglyphs(name)]
    .flatMap(spelling => [spelling, spelling.replace(/\bthe\b/gi, '')])
    .map(spelling => normalizeName(spelling).replace(STAFF_WORDS, ''));
}

/** Each new reader is compared with every member, so the members' keys are built only once. */
const keysByReservedName = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: buildComparisonKeys,
});

/** True if `name` can be mistaken for that of the organisation, an active member or a staff role. */
export async function isNameReserved(
  db: Queryable,
  orgId: string,
  name: string,
): Promise<boolean> {
  if (!normalizeName(name)) return false;
  const rows = await db.queryRows<{ name: string }>(
    `SELECT name FROM organisations WHERE id = $1
     UNION ALL SELECT (SELECT name FROM users WHERE users.id = user_id) FROM members WHERE org_id = $1 AND status = 'active'`,
    [orgId],
  );
  // A name that consists of staff words alone leaves one of the first two keys.
  const reservedKeys = new Set([
    '',
    'the',
    ...rows.flatMap(row => keysByReservedName.memo(row.name)),
  ]);
  return buildComparisonKeys(name).some(key => reservedKeys.has(key));
}
