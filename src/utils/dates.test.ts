import { formatDate, formatDateTime, formatRelativeTime } from './dates';

describe('formatDateTime', () => {
  const currentYear = new Date().getFullYear();

  it('omits the current year', () => {
    expect(formatDateTime(new Date(currentYear, 5, 1))).not.toContain(String(currentYear));
  });

  it('includes any other year', () => {
    expect(formatDateTime(new Date(currentYear + 1, 5, 1))).toContain(String(currentYear + 1));
  });
});

describe('formatRelativeTime', () => {
  const now = new Date(2027, 0, 10, 12, 0);

  it.each([
    [new Date(2027, 0, 10, 11, 59, 30), 'just now'],
    [new Date(2027, 0, 10, 11, 54), '6 min ago'],
    [new Date(2027, 0, 10, 14, 0), 'in 2 h'],
    [new Date(2027, 0, 9, 8, 0), 'yesterday'],
    [new Date(2027, 0, 11, 18, 0), 'tomorrow'],
    [new Date(2027, 0, 7, 12, 0), '3 days ago'],
  ])('describes %s as "%s"', (instant, expected) => {
    expect(formatRelativeTime(instant, now)).toBe(expected);
  });

  it('gives the date from one week', () => {
    const instant = new Date(2027, 0, 3, 12, 0);

    expect(formatRelativeTime(instant, now)).toBe(formatDate(instant));
  });
});
