import { useTranslation } from 'react-i18next';

import type { Question } from '../../lib/questionsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { formatRelativeTime } from '../../utils/dates';
import { IconTile, ListRow, Text } from '../ui';
import { QUESTION_TYPE_ICONS } from './questionTypes';

type Props = { question: Question; checked?: boolean; onPress: () => void; onLongPress?: () => void };

export function QuestionRow({ question, ...rowProps }: Props) {
  const { t } = useTranslation();
  const details = [
    question.topicName,
    t(`common.questionTypes.${question.type}`),
    t('common.marks', { count: question.marks }),
  ];

  return (
    <ListRow
      {...rowProps}
      titleLines={3}
      leading={<IconTile icon={QUESTION_TYPE_ICONS[question.type]} size={36} />}
      title={summarizeRichText(question.stem)}
      subtitle={details.join(' · ')}
    >
      <Text variant="caption" color="textSecondary">
        {t('common.lastEditedBy', {
          name: question.updatedByName,
          time: formatRelativeTime(question.updatedAt),
        })}
      </Text>
    </ListRow>
  );
}
