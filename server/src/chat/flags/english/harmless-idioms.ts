import { compilePhrases } from './list-syntax';

const PRAISE =
  '(?:love[ds]?|awesome|amazing|brilliant|beautiful|great|good|best|epic|cool|class|funny|hilarious|fantastic|incredible|perfect|legend|genius|happy|proud|right|yes|yeah?)';

/** Swearing that celebrates or exclaims. An organisation that forbids all swearing blocks the words. */
const ENTHUSIASM = [
  `(?:fuckin[g']?|damn) ${PRAISE}`,
  "holy (?:shit|crap|fuck)|fuck ye(?:s|ah)|let'?s fuckin[g']? go",
  `${PRAISE} as (?:fuck|shit|hell)|bad ass|kick(?:s|ed|ing)? ass`,
];

const LITERAL_USES = [
  'lying (?:on|in|down|there|flat|low|around|injured|second|third|fourth)|(?:deep|low) lying',
  'freak (?:goal|accident|injury|result|storm|weather|out|of nature)',
  '(?:racist|nazi|fascist) (?:abuse|chants?|chanting|incidents?|germany|era|occupation)',
  'chinks? (?:in (?:the|their|his|her|its|our) armou?r|of light)',
  'winners? (?:and|or) losers?|lucky losers?|losers? (?:of|bracket|plays?|faces?)',
  'trash talk|garbage time|(?:trash|garbage) (?:cans?|bags?|trucks?|collection)|rat race|guinea pigs?',
  'cum laude|homo sapiens|maine coon|spick and span|cock up|knee jerk|head butt|sick (?:of|and tired)|dumb luck|april fools?',
];

export const HARMLESS_IDIOMS = new RegExp(
  compilePhrases([...ENTHUSIASM, ...LITERAL_USES]),
  'g',
);
