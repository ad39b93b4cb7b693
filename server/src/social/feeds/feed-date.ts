/** Month name prefixes in English, Spanish, Portuguese, French, German and Italian. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^f[eé][bv]/,
  /^m[aä]r/,
  /^a[pbv]r/,
  /^ma[yig]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|ago|ao[uû])/,
  /^se[pt]/,
  /^o[ckut]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

const ZONE_OFFSETS = new Map(
  Object.entries({
    '+00:00': ['z', 'ut', 'utc', 'gmt', 'wet'],
    '+01:00': ['bst', 'cet', 'west'],
    '+02:00': ['cest', 'eet'],
    '+03:00': ['eest'],
    '-04:00': ['edt'],
    '-05:00': ['est', 'cdt'],
    '-06:00': ['cst', 'mdt'],
    '-07:00': ['mst', 'pdt'],
    '-08:00': ['pst'],
  }).flatMap(([offset, names]) => names.map(name => [name, offset] as const)),
);

const WEEKDAY = String.raw`(?:\p{L}+\.?,? )?`;
const TIME = String.raw`(?:,?[t ](?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d)(?:\.\d+)?)?(?: ?(?<meridiem>[ap]m))?)?`;
const ZONE = String.raw` ?(?:(?:gmt|utc)?(?<offsetHours>[+-]\d\d):?(?<offsetMinutes>\d\d)(?: \(.*\))?|(?<zone>[a-z]+))?`;
const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/](?<month>\d\d?)[-/](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?) (?<month>\p{L}+)\.? (?<year>\d{4}|\d\d)`,
  String.raw`(?<month>\p{L}+)\.? (?<day>\d\d?),? (?<year>\d{4})`,
].map(date => new RegExp(`^${WEEKDAY}${date}${TIME}${ZONE}$`, 'u'));

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

/**
 * Returns `rawDate` in ISO 8601, reading it as UTC if it has no zone, or undefined if any part is unknown.
 * `Date.parse` would apply the server's zone, and guess at names that it does not know.
 */
export function parseFeedDate(rawDate = ''): string | undefined {
  const text = rawDate.trim().toLowerCase().replace(/\s+/g, ' ');
  const parts = DATE_PATTERNS.map(pattern => pattern.exec(text)?.groups).find(
    Boolean,
  );
  if (!parts) return undefined;
  const {
    year = '',
    month = '',
    day = '',
    hour = '0',
    minute = '00',
    second = '00',
    meridiem,
    zone = 'z',
  } = parts;
  const monthNumber =
    Number(month) ||
    MONTH_PATTERNS.findIndex(pattern => pattern.test(month)) + 1;
  const hour24 = meridiem
    ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0)
    : hour;
  const offset = parts.offsetHours
    ? `${parts.offsetHours}:${parts.offsetMinutes}`
    : ZONE_OFFSETS.get(zone);
  const calendarDate = `${year.padStart(4, '20')}-${padNumber(monthNumber)}-${padNumber(day)}`;
  const date = new Date(
    `${calendarDate}T${padNumber(hour24)}:${minute}:${second}${offset}`,
  );
  const isValid =
    !Number.isNaN(date.getTime()) &&
    new Date(calendarDate).getUTCDate() === Number(day);
  return isValid ? date.toISOString() : undefined;
}
