import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAcceptLateChanges } from '../../hooks/useExamControls';
import { i18n } from '../../i18n';
import type { CandidateFilter, MonitorSummary } from '../../lib/monitorApi';
import { formatDateTime, formatTime } from '../../utils/dates';
import { Notice, Row, StatTile, Text, useConfirm, useSnackbar } from '../ui';

const TILES = [
  { name: 'inProgress', tone: 'primary' },
  { name: 'flagged', tone: 'danger' },
  { name: 'submitted', tone: 'success' },
] as const;

type Props = {
  summary: MonitorSummary;
  /** True when the last refresh failed. */
  isStale: boolean;
  filter: CandidateFilter;
  onFilterChange: (filter: CandidateFilter) => void;
};

function describeWindow({ exam, serverTime }: MonitorSummary): string {
  const formatInstant = (instant: string) =>
    isSameDay(instant, serverTime) ? formatTime(instant) : formatDateTime(instant);
  const nowMs = Date.parse(serverTime);
  if (nowMs < Date.parse(exam.opensAt))
    return i18n.t('monitor.window.opens', { time: formatInstant(exam.opensAt) });
  const phase = nowMs < Date.parse(exam.closesAt) ? 'closes' : 'closed';
  return i18n.t(`monitor.window.${phase}`, { time: formatInstant(exam.closesAt) });
}

export function MonitorSummaryHeader({ summary, isStale, filter, onFilterChange }: Props) {
  const { t } = useTranslation();
  const { exam, counts, serverTime } = summary;
  const freshness = isStale
    ? t('monitor.notUpdated', { time: formatTime(serverTime) })
    : t('monitor.updated');

  return (
    <>
      <View>
        <Text variant="title">{exam.title}</Text>
        <Text variant="caption" color={isStale ? 'warning' : 'textSecondary'}>
          {freshness} · {describeWindow(summary)}
        </Text>
      </View>
      <Row>
        {TILES.map(({ name, tone }) => (
          <StatTile
            key={name}
            value={counts[name]}
            label={t(`monitor.filters.${name}`)}
            tone={counts[name] > 0 ? tone : 'neutral'}
            selected={filter === name}
            onPress={() => onFilterChange(filter === name ? undefined : name)}
          />
        ))}
      </Row>
      {counts.withLateChanges > 0 && (
        <AcceptAllNotice examId={exam.id} candidateCount={counts.withLateChanges} />
      )}
    </>
  );
}

function AcceptAllNotice({ examId, candidateCount }: { examId: string; candidateCount: number }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const acceptLateChanges = useAcceptLateChanges(examId);

  async function confirmAcceptance() {
    const isConfirmed = await confirm({
      title: t('monitor.late.acceptAllTitle', { count: candidateCount }),
      message: t('monitor.late.acceptAllMessage'),
      confirmLabel: t('monitor.late.accept'),
    });
    if (!isConfirmed) return;
    await acceptLateChanges.mutateAsync().then(() => showMessage(t('monitor.late.accepted')), showError);
  }

  return (
    <Notice
      tone="warning"
      icon="inbox"
      message={t('monitor.late.candidates', { count: candidateCount })}
      action={{ label: t('monitor.late.acceptAll'), onPress: () => void confirmAcceptance() }}
    />
  );
}
