import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from '@/src/assets/locales/en';
import { NoReply, Refusal } from './failure';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next.createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});

/** What to tell the user about anything that was thrown. */
export function failureText(failure: unknown): string {
  if (failure instanceof Refusal) return failure.message;
  return i18n.t(
    failure instanceof NoReply ? 'common.noReply' : 'common.unexpected',
  );
}
