import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Exam, PublishBlocker } from '../../lib/examsApi';
import { Icon, Row, Stack, Text } from '../ui';

const CHECKS_BY_KIND: Record<Exam['kind'], PublishBlocker[]> = {
  online: ['no_questions', 'no_mode_rules', 'no_candidates', 'window_in_past'],
  paper: ['no_paper', 'no_total_marks', 'no_candidates'],
};

export function PublishChecklist({ exam }: { exam: Exam }) {
  const { t } = useTranslation();

  return (
    <Stack>
      {CHECKS_BY_KIND[exam.kind].map((check) => {
        const isBlocking = exam.publishBlockers.includes(check);
        return (
          <Row key={check} gap="md">
            <Icon name={isBlocking ? 'error' : 'success'} color={isBlocking ? 'warning' : 'success'} />
            <Text
              variant={isBlocking ? 'label' : 'body'}
              color={isBlocking ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {t(`exams.checklist.${check}.${isBlocking ? 'missing' : 'done'}`)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
