/** Texts that Markdown, HTML or JSON handling would alter. Each must be stored and shown exactly. */
export const SPECIAL_CHARACTER_TEXTS = [
  String.raw`Saved in D:\new\tally_2_final \\ 2*3*4 f**k`,
  'Swing <2% & turnout >61% <Eastmere> &amp; </script> <3 ]]>',
];

export const TEXT_WITH_LINKS =
  'Profile (https://wiki.example/Oda_Brenn_(mayor)). Map: https://maps.example/?w[]=4&z=2, updated.';
export const EXPECTED_LINKS = [
  'https://wiki.example/Oda_Brenn_(mayor)',
  'https://maps.example/?w[]=4&z=2',
];
