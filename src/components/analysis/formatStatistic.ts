import { formatNumber } from '../../utils/numbers';

/** A statistic is null when it is undefined for the data, such as a correlation without variance. */
export function formatStatistic(
  value: number | null,
  formatValue: (value: number) => string = formatNumber,
): string {
  return value === null ? '—' : formatValue(value);
}
