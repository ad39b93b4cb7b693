import { compilePhrases } from './list-syntax';

const OPTIONAL_WORDS = "(?:[\\w']{1,20} ){0,2}";
const PLEASE = '(?:please|pl[sz]{1,9})';
const SUBSCRIBE = '(?:su[bs]{1,3}c?ribe?|subscrible)';
const CHANNEL = 'chann?ell?s?';
const PLATFORM =
  '(?:you ?tube|yt|insta(?:gram)?|ig|tik ?tok|twitch|twitter|facebook|fb|soundcloud|spotify|snap(?:chat)?|telegram|whats ?app|discord|patreon)';
const CONTENT = `(?:${CHANNEL}|${PLATFORM}|vid(?:[ei]o)?s?|music|songs?|tracks?|covers?|remix(?:es)?|raps?|beats|mixtape|album|playlist|podcast|[bv]logs?|(?:web ?)?site|page|profile|bio|stream|content|shop|store|app|stuff)`;
const AMOUNT =
  '(?:[$£€] ?\\d[\\d,.]{0,12}k?\\+?|\\d[\\d,.]{0,12}k? ?(?:[$£€]|dollars|usdt?|pounds|euros|btc|eth))';
const CRYPTO = '(?:crypto|bitcoins?|btc|eth|usdt|forex|binary options?|nfts?)';

const OWN_CONTENT = [
  `my ${OPTIONAL_WORDS}${CHANNEL}|(?:our|new|gaming) (?:you ?tube )?${CHANNEL}(?! \\d| of | tunnel| crossings?)`,
  'my (?:you ?tube|yt|twitch|soundcloud|patreon|mixtape|vid(?:eo)?s|covers|referral|promo code)',
  `my (?:new(?:est)?|latest|first) ${CONTENT}`,
  `che[ck]{1,3}(?:ing)? ?out (?:my|our)|che[ck]{1,3} (?:me|us|them|em) out`,
  `che[ck]{1,3}(?:ing)? ?out (?:[^ .!?]{1,20} ){0,6}${CONTENT}`,
  `(?:${PLEASE}|go|come|and|guys|everyone|should) che[ck]{1,3} (?:it |this )?out|${PLEASE} check (?:my|our)`,
  `(?:check(?:ing)?|visit|watch|view|see|like|follow|support|share|join|click(?: on)?|listen to|look at|go to|come to|read) (?:my|our) ${OPTIONAL_WORDS}${CONTENT}`,
  `(?:look at|visit|like|share|check|go to) this (?:${CHANNEL}|page|(?:web ?)?site|link|playlist)|(?:look at|share|check) this video|this (?:video|playlist) on ${PLATFORM}`,
  `(?:links?|details|info) (?:is )?(?:in|on) (?:my |the )?(?:bio|profile|description)|(?:click|tap) (?:on )?(?:here|(?:the |this |my )?link)`,
  `(?:i'?m|i am|we'?re|we are) (?:[\\w']{1,12} ){1,5}(?:rappers?|youtubers?|streamers?|songwriter|remixer)`,
  `(?:i|we) (?:just )?(?:make|made|upload(?:ed)?|released|recorded|did) ${OPTIONAL_WORDS}(?:vid(?:eo)?s?|songs?|covers?|remix(?:es)?|beats|${CHANNEL})`,
  `(?:upcoming|up and coming|aspiring|unsigned) (?:rapper|artist|singer|producer|band)`,
  `(?:search|look up|type in|find (?:me|us)) (?:[^ ]{1,20} ){0,5}on ${PLATFORM}`,
];

const ENGAGEMENT_REQUESTS = [
  `${SUBSCRIBE}(?<!\\b(?:i|we|they|who|not|never|don'?t|can'?t|won'?t|(?:have|had|need|how|pay) to) subscribe)(?! to (?:that|the|this|your|his|her|their) (?:\\w{1,12} )?(?:view|theory|idea|notion|belief|opinion))`,
  `(?:sub|like|follow) ?(?:4|for) ?(?:sub|follow)|like ?4 ?like|(?:sub|subscribe|follow) back|sub(?:s|scribes|scribing)? (?:to )?(?:me(?! on| off| in)|my)|${PLEASE} sub(?! \\w)`,
  `(?:i|me|us|we) (?:can |to )?(?:get|reach|hit|gain) (?:to )?(?:[\\w,]{1,12} ){1,2}(?:su[bs]{1,2}cribers|followers|likes)|(?:get|reach|hit) (?:to )?\\d{2,7}k? subs`,
  `(?:my|need|want|buy) (?:first |more |some |real )?(?:su[bs]{1,2}cribers?|followers)`,
  `(?:follow|add) (?:me|us) (?:on|at|for|back|and|@\\w{1,30})|${PLEASE},? (?:follow me|like|share|donate|visit|click|support (?:me|us)|vote for (?:me|my|us|our))`,
  `like (?<!\\b(?:i|we|really|don'?t) like )(?:this|my) (?:comment|post)|(?:^like|thumbs? (?:this )?up|like this) (?:if|so)|like (?:and|&|n) (?:share|comment|sub)`,
  `(?:give (?:it|me|us|this)|leave|drop) a (?:like|thumbs up|follow|listen)|(?:like|follow me),? ${PLEASE}`,
];

const MONEY_OFFERS = [
  `(?:make|making|earn|earning|get) (?:\\w{1,10} )?(?:money|cash|income|paid) (?:online|from home|fast|daily)|(?:earn|make) (?:easy|quick|extra|real) (?:money|cash)|(?:want|how) to (?:make|earn) money|passive income|get paid to`,
  `(?:i|i'?m|i am|i'?ve|you can|u can) (?:\\w{1,10} )?(?:made|make|making|earn(?:ed|ing)?|withdrew|received) (?:over |up to |about )?${AMOUNT} (?!and |but )${OPTIONAL_WORDS}(?:days?|daily|weekly|online|from home|trading|profit|thanks to)`,
  `^(?:earn|make|win|get) (?:up to |over )?${AMOUNT}|turn(?:ed)? (?:my |your )?${AMOUNT} into`,
  `guaranteed (?:profits?|returns?|income|odds|payouts?)|(?:double|triple|10x|100x) your (?:money|investment|${CRYPTO})|(?:100|1000)x (?:gem|coin|token|gains?)`,
  `(?:${CRYPTO}|trading|vip|betting) (?:signals|mentor|giveaway|airdrop|recovery expert|tips group)|(?:trading|investing|invest|trade) with (?:me|mrs?|ms|expert|coach)`,
  `recover(?:ed)? (?:all )?(?:my|your) (?:lost |stolen |hacked )?(?:funds|wallet|account|${CRYPTO})|connect your wallet|send ${AMOUNT} (?:and|to|get)|(?:airdrop|presale) (?:is )?(?:now )?live`,
  `(?:sure|selling|buy|100%) fixed (?:match(?:es)?|games?|odds)|fixed match(?:es)? (?:available|today)|sure odds|(?:deposit|welcome|sign ?up) bonus`,
  '(?:promo|referral|discount|coupon|bonus|invite) (?:code|link)|use (?:my )?code|(?:sign up|download) (?:now|today|here)|go ?fund ?me|donate to (?:me|my|our)',
];

const GIVEAWAYS = [
  `free (?:\\w{1,10} )?(?:gift ?cards?|iphones?|followers|subscribers|robux|v ?bucks|spins|${CRYPTO})|(?:get|win|claim) (?:a |your )?free (?:money|cash|bets?|gifts?|games|apps|coins|tokens|stuff|trial)|free download`,
  `claim your ${OPTIONAL_WORDS}(?:prize|reward|bonus|gift|tokens?|airdrop)s?|you(?: have|'ve) been (?:selected|chosen)|win an? (?:free |new )?(?:iphone|ipad|ps5|xbox|gift ?card)`,
  `(?:my|enter (?:the|our|this)|join (?:the|our|this)|doing a) ${OPTIONAL_WORDS}give ?aways?`,
];

const STREAM_OFFERS = [
  `(?:watch|stream) (?:[\\w']{1,15} ){0,5}(?:free|hd) (?:here|at|now|online|in hd)|free (?:hd |live |4k ){1,2}stream(?:s|ing)?|(?:free|hd|live) ?stream(?:s|ing)? (?:free|links? here|available here|in hd)|free streams? (?:here|at)`,
  '(?:best|cheap|premium|buy) iptv|iptv (?:subscription|service|deal)s?',
];

const CONTACT_REQUESTS = [
  `(?:dm|inbox|whats ?app|telegram|kik) (?:me|us)|pm me|dm for|hit me up|send me a (?:dm|pm)|(?:message|text|contact|e ?mail) me (?:for|at|on|via|now)`,
  `(?:message|text|contact|reach|write|add|chat|join)(?: out)?(?: to| with)?(?: me| us| him| her| them)? (?:on|via|through) (?:telegram|whats ?app|signal|snapchat|discord)`,
  `(?:join|my) (?:the |this |our )?(?:free |vip )?(?:telegram|discord)|join (?:my|our) ${OPTIONAL_WORDS}(?:group|server)`,
  'onlyfans|my (?:nudes|private (?:pics|photos))|(?:hot|sexy|lonely) (?:singles|girls|women) (?:in|near|waiting|here|online)|(?:sex|adult) (?:dating|chat|cams?)',
];

export const PROMOTIONAL_PHRASE = compilePhrases([
  ...OWN_CONTENT,
  ...ENGAGEMENT_REQUESTS,
  ...MONEY_OFFERS,
  ...GIVEAWAYS,
  ...STREAM_OFFERS,
  ...CONTACT_REQUESTS,
]);
