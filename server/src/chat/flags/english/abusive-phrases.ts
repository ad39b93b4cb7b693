import { compilePhrases } from './list-syntax';
import { OFFENSIVE_PHRASES } from './vocabulary';

const YOU = '(?:you|u|ya)';
const YOUR = '(?:your|ur|yo)';
const PERSON = `(?:${YOU}|he|she|they)`;
const SHOULD = '(?:should|must|(?:needs?|deserves?|ought) to)(?: all| just)?';
const GROUP =
  '(?:jews|muslims|christians|catholics|hindus|blacks|whites|gays|women|immigrants|migrants|refugees|foreigners|arabs|mexicans|indians|africans|asians|liberals|democrats|republicans|conservatives|(?:black|white|gay|trans|brown) people)';

/** "Kill", "shoot", "beat" and "attack" are ordinary in sport, so each threat names its victim or method. */
const THREATS = [
  `(?:kill|hang|neck|drown|gas) ?${YOUR} ?sel(?:f|ves)`,
  `(?:i'?ll|i will|i'?m going to|i am going to|i'?m gonna|i want to|imma) (?:\\w{1,12} ){0,2}(?:kill|murder|shoot|stab|rape|hurt|punch|strangle|hunt) (?:${YOU}|${YOUR} (?:family|kids|wife))`,
  `(?:know|find out) where ${YOU} live`,
  `(?:hope|wish) (?:that )?(?:${PERSON}|${YOUR} \\w{1,12})(?: all)? (?:dies?|rots?|burns?|suffers?|drowns?|gets? (?:cancer|raped|shot|killed|hit by)|(?:was|were) dead)`,
  `${SHOULD} (?:be|get|have been) (?:shot|hanged|hung|executed|killed|lynched|gassed|tortured|raped|castrated|exterminated|sterili[sz]ed|aborted|strung up|put to death)(?! down| off| better| in the first| by now)`,
  `${SHOULD} (?:die|rot)`,
  '(?:go(?: and)?|just|please) die|drop dead(?! gorgeous)|die in a fire',
  `death to (?:all|the|${YOU}|america|israel|${GROUP})`,
  "(?:hang|lynch|gas|nuke|exterminate|deport|shoot) (?:them|'?em) all|(?:lynch|castrate) (?:him|her|them|the)|string (?:him|her|them) up",
  `(?:break|slit|smash) (?:${YOUR}|his|her|their) (?:throats?|faces?|skulls?)`,
  '(?:burn|rot) in (?:hell|jail|prison)|go to hell',
];

const GROUP_HATRED = [
  `(?:kill|gas|hang|shoot|exterminate|i hate) (?:all )?(?:the |those |these )?${GROUP}`,
  `(?:dirty|filthy|bloody|damn) (?:${GROUP}|jew|muslim|arab|immigrant|gypsy)`,
  `${GROUP} are (?:all |just )?(?:animals|evil|terrorists|criminals|inferior|sick|a (?:cancer|disease|plague))`,
  `go back to (?:${YOUR} (?:own )?(?:country|caves?|hole|jungle)|where ${YOU} came from|africa|the kitchen)`,
  'heil hitler|sieg heil|hitler was right|white power',
];

const PERSONAL_ATTACKS = [
  `shut (?:up(?! shop)|the (?:f|hell|eff)|${YOUR} (?:\\w{1,8} )?(?:mouth|face|trap|gob|hole))`,
  `(?:screw|eff|f|sod) (?:${YOU}|off|yourself|them|him|her)`,
  `(?:i|we|everyone|everybody) hates? ${YOU}`,
  `(?:nobody|no one) (?:likes|loves|wants|asked|cares about) ${YOU}`,
  `(?:what the hell|what|what's) (?:is )?wrong with ${YOU}|who the hell (?:are|do) ${YOU}`,
  `${YOUR} (?:mom|mum|mother|mama|momma)(?:'?s| is) (?:an?|so|fat|ugly|gay)|(?:ur|yo) (?:moms?|mum|mama|momma)`,
  '(?:suck|lick|kiss) my|suck (?:it(?! up| and see)|a|on this)|up yours|blow me(?! away| down)|bite me',
  `get a (?:life|brain)|grow a (?:brain|pair)|(?:shove|stick) it up|${YOU} make me (?:sick|vomit)`,
  'waste of (?:space|oxygen|skin|air|sperm)|(?:sorry|poor|sad) excuse (?:for|of) an? (?:man|woman|human|person)',
  '(?:half a|no|pea|tiny) brains?|brain dead|low iq|mentally (?:deficient|deranged|challenged)|sick in the head',
  '(?:nut|whack|wack) ?(?:jobs?|cases?)|wing ?nuts?|low lifes?(?! expectancy)|(?:half|dim|nit) wits?|(?:dick|knob|bone) heads?|a holes',
  "(?:a|this|that|you) pos|(?:is|are|that'?s|so|ur|you'?re) (?:so )?gay|full of (?:it|bs)|let'?s ?go ?brandon",
];

export const ABUSIVE_PHRASE = compilePhrases([
  ...THREATS,
  ...GROUP_HATRED,
  ...PERSONAL_ATTACKS,
  ...OFFENSIVE_PHRASES,
]);
