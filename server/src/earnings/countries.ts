const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** CLDR region codes that ISO 3166-1 does not assign to a country. */
const NON_COUNTRY_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(
  ' ',
);

const regionNames = new Intl.DisplayNames('en', {
  type: 'region',
  fallback: 'none',
});

/** `Intl.Locale` replaces a deprecated code, such as SU, with its successor. */
function isCurrentCountryCode(code: string): boolean {
  return (
    new Intl.Locale(`und-${code}`).region === code &&
    !NON_COUNTRY_CODES.includes(code)
  );
}

/** Sorted by English name. `Intl` cannot list regions, so every two-letter code is looked up. */
export const COUNTRIES = LETTERS.flatMap(first =>
  LETTERS.map(second => first + second),
)
  .flatMap(code => {
    const name = regionNames.of(code);
    return name && isCurrentCountryCode(code) ? { code, name } : [];
  })
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));
