import { i18n } from '../../i18n';

/** "3b" becomes "Question 3b". A label that starts with a word, such as "Essay", stands alone. */
export function formatRowTitle(label: string, template: 'question' | 'shortQuestion' = 'question'): string {
  return /^\d/.test(label) ? i18n.t(`paper.scheme.${template}`, { label }) : label;
}
