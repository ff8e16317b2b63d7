import { i18n } from '@lingui/core';
import { messages as english } from '@/generated/messages/en';
import { messages as turkish } from '@/generated/messages/tr';

export type Language = 'tr' | 'en';

export function activateLanguage(locale: Language): void {
  if (i18n.locale !== locale) i18n.loadAndActivate({ locale, messages: locale === 'tr' ? turkish : english });
}
