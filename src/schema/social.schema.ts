import { prose } from '@pressrow/contract/field.schema';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { socialSettingsSchema } from '@pressrow/contract/social.schema';
import {
  SOCIAL_LIMITS,
  type SocialRuleInput,
} from '@pressrow/contract/social.type';
import { countCharacters } from '@pressrow/contract/text';
import Joi from 'joi';
import { i18n } from '@/src/libs/i18n';
import { splitSources, splitTerms } from '@/src/libs/social-terms';

export interface RuleForm extends Pick<
  SocialRuleInput,
  'autoPost' | 'sourcesOnly'
> {
  keywords: string;
  sources: string;
}

export function toRuleInput(form: RuleForm): SocialRuleInput {
  return {
    ...form,
    keywords: splitTerms(form.keywords),
    sources: splitSources(form.sources),
  };
}

const anyText = Joi.string().allow('');

/** The server reports an over-long term by its index, which the form has no field for. */
const termList = anyText.custom((text: string, helpers) =>
  splitTerms(text).some(
    term => countCharacters(term) > SOCIAL_LIMITS.termLength,
  )
    ? helpers.message({
        custom: i18n.t('social.rules.termTooLong', {
          limit: SOCIAL_LIMITS.termLength,
        }),
      })
    : text,
);

export const ruleFormSchema = Joi.object<RuleForm>({
  keywords: termList,
  sources: anyText,
  autoPost: Joi.boolean(),
  sourcesOnly: Joi.boolean(),
});

export const socialSettingsFormSchema = Joi.object<
  Record<'mutedAuthors' | 'mutedWords' | 'readBudget', string>
>({
  mutedAuthors: anyText,
  mutedWords: termList,
  readBudget: socialSettingsSchema.extract('readBudget'),
});

export const addItemFormSchema = Joi.object<{ url: string; body: string }>({
  url: anyText,
  body: prose({ max: TEXT_LIMITS.postBody }),
});
