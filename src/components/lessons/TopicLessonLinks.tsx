import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTopicLessons } from '../../hooks/useLessons';
import { Card, Stack, Text } from '../ui';
import { LessonCard } from './LessonCards';

type TopicScore = { topicId: string; score: number; totalMarks: number };

const MAX_TOPIC_COUNT = 3;
const LESSONS_PER_TOPIC = 2;

function selectWeakestTopicIds(topicScores: TopicScore[]): string[] {
  return topicScores
    .filter(({ score, totalMarks }) => score < totalMarks)
    .sort((first, second) => first.score / first.totalMarks - second.score / second.totalMarks)
    .slice(0, MAX_TOPIC_COUNT)
    .map(({ topicId }) => topicId);
}

/** Links the topics that lost most marks to their lessons. Renders nothing while there are none. */
export function TopicLessonLinks({ topicScores }: { topicScores: TopicScore[] }): ReactNode {
  const { t } = useTranslation();
  const lessons = useTopicLessons(selectWeakestTopicIds(topicScores), LESSONS_PER_TOPIC);
  if (lessons.length === 0) return null;

  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="label">
          {t('lessons.studyNext.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('lessons.studyNext.message')}
        </Text>
      </Stack>
      {lessons.map((lesson) => (
        <LessonCard key={lesson.id} plain lesson={lesson} />
      ))}
    </Card>
  );
}
