import { cuss } from 'cuss';
import { parseWordList } from './list-syntax';

/** `cuss` rates a word 2 if it is likely to be profane, and 1 if that depends on context. */
function getCussWords(rating: 1 | 2): string[] {
  return Object.keys(cuss).filter(word => cuss[word] === rating);
}

/** Rated 2 by `cuss`, but usually an ordinary word, name or exclamation in news and sport. */
const ORDINARY_WORDS = new Set(
  parseWordList(`
  barf beanbag/s bogan bong boonies booty bosche/s bule bung bunga carruth cheesehead/s chonky
  chug/s chunky cumming cumquat dahmer diddle dink/s dix dong dope dragqueen ero fatah flange
  fok fu gables gangsta geez/er geni gora greaser gummer gypsies gypsy hadji haji hajji hapa
  hebe ho hobo hooker/s hooters hore hori jeez jig/s jigger jiggy kkk koon kum/s kummer kumquat
  kushi kwa lebo limey limy looser mams moky muff nip noonan nudger orga pansies pansy payo
  pocho pollock/s pom/s poo poof poon pud quickie redlegs rere rigger sambo sixtynine slave
  snowback sooty spit spunky squinty stringer taff tang teste threeway tinker/s triplex usama
  vomit welfare whacker whiz willie wn wtf yank/s`),
);

/** Insults and profanity that have no common innocent use. */
const INSULTS = parseWordList(`
  airhead/s arseholes arses ass/es asshat/s bastard/s bellend/s bigot/s/ed bimbo/s bonehead/s/ed
  bootlicker/s bozo/s braindead brainless buffoon/s/ery clowns commies coward/s cretin/s/ous
  crybabies crybaby cuck/s degenerates dickhead/s dicks dimwit/s/ted dirtbag/s dolt/s doofus
  douche/s/bag/bags dumbasses dumber dumbest dunce/s fag/s faggots fascists fck/ing/in/ed
  feminazi/s fjb fkin/g fkn fools fukin fuking gobshite/s gtfo halfwit/s/ted hypocrite/s idiocy
  idiot/s/ic ignoramus/es ignorant imbecile/s imbecilic inbred incel/s jackasses jerks
  knobhead/s kys liar/s loonies loony losers lowlifes lunatic/s moron/s/ic nincompoop/s nitwit/s
  nonce/s numbskull/s numpty nutcase/s nutjob/s nutter/s paedo/s paedophile/s pathetic
  pedophile/s pedos pervert/s/ed pillock/s pinhead/s pricks psychopath/s pussy retards scum/my
  scumbag/s sheeple sicko/s simpleton/s sleazebag/s sociopath/s spastic stfu stupid/er/est/ity/s
  subhuman/s suckers thicko tossers turd/s twats twit/s wacko/s wankers weirdo/s whores 🖕`);

/** Insults that also describe things or performances: "you clown" but "the clown costume". */
export const CONTEXTUAL_INSULTS = new Set(
  parseWordList(`
  anus ape/s arrogant asinine brainwashed brat/s butt chink chump/s clown clueless cock/s
  cockroach/es cowardly creep/s creepy crook/s/ed cum damn/ed degenerate deluded delusional
  demented deplorables deranged despicable dick disgrace disgusting dishonest dork/s dummies
  dyke/s fascist fatty filth fool/ish freak/s fruitcake/s garbage goon/s gullible gutless hag
  hypocritical illegals illiterate incompetent jerk leech/es leftists loathsome loon/s lying
  maggot/s maniac/s mindless misogynist/s/ic muppet/s narcissist/s/ic nazi/s obnoxious
  parasite/s penis pig/s plonker/s porn prat/s psycho/s psychotic racist/s rapist/s rat/s
  repulsive savages senile shill/s sleazy slime slimy slob/s smelly snowflake/s spineless suck/s
  swine thug/s tits traitor/s/ous trash/y treasonous troll/s ugly unhinged vagina vermin vile
  whiner/s whiny wimp/s worthless 💩 🤡`),
);

/** Harsh only when addressed to someone or beside an insult: "you are sick" but "sick goal". */
export const HARSH_WORDS = new Set(
  parseWordList(`
  absurd animal/s bully cancer cheat/s childish corrupt cow crazy criminal/s cult dirty
  disgraceful dog/s donkey/s dope dummy embarrassment evil failure fat filthy fraud/s gay greedy
  gypsy hate/ful hell horrible hypocrisy ignorance insane joke lame lazy leftist lefty liberals
  lies mental monkey/s monster/s nasty nerd/s nonsense nut/s puppet/s ridiculous rubbish
  shameless sheep sick silly snake/s stink/s terrorists thick thief thieves tool twisted useless
  whining witch woke wtf 🤮`),
);

/** Common in news, such as "terrorist" and "addict", so abusive only when addressed to someone. */
export const SENSITIVE_WORDS = new Set(getCussWords(1));

export const OFFENSIVE_WORDS = new Set([
  ...getCussWords(2).filter(
    word => !ORDINARY_WORDS.has(word) && !CONTEXTUAL_INSULTS.has(word),
  ),
  ...INSULTS,
]);

/** The entries of `cuss` that have several words, except those with a common literal meaning. */
export const OFFENSIVE_PHRASES = getCussWords(2).filter(
  entry => entry.includes(' ') && !/^(?:eight ball|round eyes)/.test(entry),
);
