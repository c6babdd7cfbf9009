import { formatPercent, formatScore, parseDecimal } from './numbers';

it('rounds a percentage to two decimals', () => {
  expect(formatPercent(200 / 3)).toBe('66.67%');
});

it('omits trailing zeros from a score', () => {
  expect(formatScore(15.5, 20)).toBe('15.5 / 20');
});

it('parses a decimal comma', () => {
  expect(parseDecimal('2,5')).toBe(2.5);
});

it.each(['', 'two', '1e3', '1.2.3', '0x10'])('parses "%s" as null', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
