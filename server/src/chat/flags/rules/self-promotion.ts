import type { FlagReason } from '@pressrow/contract/flag.type';
import { PROMOTIONAL_PHRASE } from '../english/promotional-phrases';
import type { ParsedText, RuleInput } from '../flag-rule.type';

const MESSENGER_CONTACT =
  /\b(?:whats ?app|telegram|wechat|viber|snapchat|kik)\W{1,6}(?:@\w{3,32}|\d(?:[ ().]{0,2}\d){6,14})/;
const INTERNATIONAL_PHONE_NUMBER = /\B\+\d(?:[ ()]{0,2}\d){9,14}/;
const WALLET_ADDRESS = /\b(?:0x[0-9a-f]{40}|bc1[a-z0-9]{25,60})\b/;
const CONTACT_DETAILS = new RegExp(
  [MESSENGER_CONTACT, INTERNATIONAL_PHONE_NUMBER, WALLET_ADDRESS]
    .map(pattern => pattern.source)
    .join('|'),
);

function findPromotion(
  { foldedText }: ParsedText,
  isEnglish: boolean,
): string | undefined {
  const phrase = isEnglish ? PROMOTIONAL_PHRASE.exec(foldedText) : null;
  return (phrase ?? CONTACT_DETAILS.exec(foldedText))?.[0];
}

/** Flags contact and payment details in any language, and promotional phrases in English events. */
export function flagSelfPromotion({
  isEnglish,
  parsedFields,
}: RuleInput): FlagReason[] {
  const match = parsedFields
    .map(field => findPromotion(field, isEnglish))
    .find(Boolean);
  return match ? [{ rule: 'self-promotion', match }] : [];
}
