import { i18n } from '.';

// Hermes has no Intl.PluralRules. i18next then uses a built-in rule, which is correct for English only.
Reflect.deleteProperty(Intl, 'PluralRules');

it.each([
  [1, '1 mark'],
  [2, '2 marks'],
])('selects the plural form for %i without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('common.marks', { count })).toBe(expectedText);
});
