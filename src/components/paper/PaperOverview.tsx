import { useTranslation } from 'react-i18next';

import { useShareOriginalPaper } from '../../hooks/useCandidatePaper';
import type { CandidatePaper, Paper } from '../../lib/papersApi';
import { formatDateTimeWithZone } from '../../utils/dates';
import { Button, HeroCard, useSnackbar, type Action } from '../ui';

type Props = { paper: Paper | CandidatePaper; isClosed?: boolean; action?: Action };

export function PaperHero({ paper, isClosed, action }: Props) {
  const { t } = useTranslation();

  return (
    <HeroCard
      eyebrow={t(isClosed ? 'paper.exam.closedAt' : 'paper.exam.dueAt', {
        time: formatDateTimeWithZone(paper.closesAt),
      })}
      title={paper.title}
      facts={[
        { icon: 'paper', label: t('common.pages', { count: paper.pageCount }) },
        { icon: 'award', label: t('common.marks', { count: paper.totalMarks }) },
        ...(paper.topics.length > 0
          ? [{ icon: 'topic' as const, label: paper.topics.map(({ name }) => name).join(', ') }]
          : []),
      ]}
      action={action}
    />
  );
}

/** Opens the share sheet with the original PDF, to print or keep it. Renders nothing for a paper of images. */
export function SharePaperButton({ paper: { title, originalUrl } }: Pick<Props, 'paper'>) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const sharePaper = useShareOriginalPaper(title);
  if (!originalUrl) return null;

  return (
    <Button
      compact
      variant="secondary"
      icon="share"
      label={t('paper.exam.sharePdf')}
      loading={sharePaper.isPending}
      onPress={() => sharePaper.mutate(originalUrl, { onError: showError })}
    />
  );
}
