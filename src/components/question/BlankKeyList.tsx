import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text } from '../ui';

type Props = { correctAnswers: ReactNode[] };

export function BlankKeyList({ correctAnswers }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Card tone="success">
      <Row gap="xs">
        <Icon name="check" size={16} color="success" />
        <Text variant="captionStrong" color="success">
          {t('question.correctAnswers', { count: correctAnswers.length })}
        </Text>
      </Row>
      {correctAnswers.map((correctAnswer, blankIndex) => (
        <Row key={blankIndex} gap="md">
          {correctAnswers.length > 1 && (
            <Text variant="captionStrong" color="textSecondary" tabular>
              {t('question.blank', { number: blankIndex + 1 })}
            </Text>
          )}
          <View style={styles.answer}>{correctAnswer}</View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
