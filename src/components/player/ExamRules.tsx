import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CandidateExam } from '../../lib/attemptsApi';
import type { IconName } from '../../theme';
import { formatPercent } from '../../utils/numbers';
import { Card, Icon, Row, Text } from '../ui';

type Rule = { icon: IconName; text: string };

export function ExamRules({ exam }: { exam: CandidateExam }): ReactElement {
  const { t } = useTranslation();
  const { passPercent, negativeMarkPercent, extraTimeMin, maxAttempts } = exam;

  const rules: (Rule | false)[] = [
    exam.proctored && { icon: 'proctored', text: t('player.rules.proctored') },
    { icon: 'timer', text: t(exam.allowPause ? 'player.rules.pause' : 'player.rules.noPause') },
    extraTimeMin > 0 && { icon: 'clock', text: t('player.rules.extraTime', { count: extraTimeMin }) },
    passPercent !== null && {
      icon: 'award',
      text: t('player.rules.passMark', { percent: formatPercent(passPercent) }),
    },
    negativeMarkPercent > 0 && {
      icon: 'subtract',
      text: t('player.rules.negativeMarking', { percent: formatPercent(negativeMarkPercent) }),
    },
    {
      icon: 'repeat',
      text: t('player.rules.attempts', { count: maxAttempts, usedCount: exam.usedAttemptCount }),
    },
    exam.allowBookmark && { icon: 'bookmark', text: t('player.rules.bookmarks') },
    { icon: 'offline', text: t('player.rules.offline') },
    { icon: 'show', text: t(`player.rules.release.${exam.answerRelease ?? 'afterClose'}`) },
  ];

  return (
    <Card>
      {rules
        .filter((rule) => rule !== false)
        .map(({ icon, text }) => (
          <Row key={icon} gap="md" align="flex-start">
            <Icon name={icon} color="primary" />
            <Text style={styles.text}>{text}</Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
