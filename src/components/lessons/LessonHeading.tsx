import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonSummary } from '../../lib/lessonsApi';
import { formatRelativeTime } from '../../utils/dates';
import { Fact, Row, Stack, StatusPill, Text } from '../ui';

const NO_BREAK_SPACE = '\u00A0';

export function LastEditedLine({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  if (!lesson.updatedByName) return null;
  const time = formatRelativeTime(lesson.updatedAt).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <Text variant="caption" color="textSecondary">
      {t('common.lastEditedBy', { name: lesson.updatedByName, time })}
    </Text>
  );
}

export function LessonHeading({ lesson, isSaved }: { lesson: LessonSummary; isSaved: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Row wrap>
        <StatusPill tone="primary" label={lesson.topicName} />
        {isSaved && <StatusPill tone="success" icon="check" label={t('lessons.availableOffline')} />}
      </Row>
      <Text variant="title">{lesson.title}</Text>
      <Row wrap gap="md">
        <Fact icon="clock" label={t('lessons.readingTime', { count: lesson.readingTimeMin })} />
        <Fact icon="bulletList" label={t('lessons.sectionCount', { count: lesson.sectionCount })} />
      </Row>
      <LastEditedLine lesson={lesson} />
    </Stack>
  );
}
