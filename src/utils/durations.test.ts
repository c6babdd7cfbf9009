import { formatCountdown, formatDuration } from './durations';

it.each([
  [1868, '31:08'],
  [3723, '1:02:03'],
  [0.2, '00:01'],
  [-5, '00:00'],
])('formats a countdown of %d s as %s', (durationSec, expected) => {
  expect(formatCountdown(durationSec)).toBe(expected);
});

it.each([
  [45, '45 s'],
  [59.6, '1 min'],
  [3590, '1 h'],
  [5400, '1 h 30 min'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
