import { i18n } from '../../i18n';
import { formatScore } from '../../utils/numbers';
import type { SheetMarks } from '../sheetsApi';

export function formatRowScore({ score, maxMarks, isUnchosen }: SheetMarks['marks'][number]): string {
  return isUnchosen ? i18n.t('paper.result.notChosen') : formatScore(score, maxMarks);
}
