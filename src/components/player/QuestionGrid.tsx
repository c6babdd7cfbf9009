import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { selectAnsweredCount, type AttemptStore } from '../../store/attemptStore';
import { createThemedStyles, radius, spacing } from '../../theme';
import { isAnswered } from '../../utils/answers';
import { Fact, Icon, Row, Text, Touchable } from '../ui';

const MIN_CELL_SIZE = 48;

type Props = { store: AttemptStore; onSelect: (questionIndex: number) => void };

export function QuestionGrid({ store, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { attempt } = store.getState();
  const answers = useStore(store, (state) => state.answers);
  const bookmarks = useStore(store, (state) => state.bookmarks);
  const currentIndex = useStore(store, (state) => state.currentQuestionIndex);
  const answeredCount = useStore(store, selectAnsweredCount);
  const [cellWidth, setCellWidth] = useState(MIN_CELL_SIZE);

  function fitCells(gridWidth: number) {
    const columnCount = Math.floor((gridWidth + spacing.sm) / (MIN_CELL_SIZE + spacing.sm));
    setCellWidth(Math.floor((gridWidth + spacing.sm) / Math.max(1, columnCount)) - spacing.sm);
  }

  function renderCell(questionId: string, questionIndex: number) {
    const hasAnswer = isAnswered(answers[questionId]);
    const isBookmarked = bookmarks.includes(questionId);
    const isCurrent = questionIndex === currentIndex;
    const labelParts = [
      t(hasAnswer ? 'player.navigator.answeredQuestion' : 'player.navigator.unansweredQuestion', {
        number: questionIndex + 1,
      }),
      isBookmarked && t('player.navigator.bookmarked'),
      isCurrent && t('player.navigator.current'),
    ];
    const color = isCurrent ? 'onPrimary' : 'primary';

    return (
      <Touchable
        key={questionId}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onSelect(questionIndex)}
        style={[styles.cell, { width: cellWidth }, hasAnswer && styles.answered, isCurrent && styles.current]}
      >
        <Text
          variant="label"
          tabular
          color={hasAnswer || isCurrent ? color : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {questionIndex + 1}
        </Text>
        <View style={styles.answerMark}>{hasAnswer && <Icon name="check" size={12} color={color} />}</View>
        {isBookmarked && (
          <View style={styles.bookmarkMark}>
            <Icon name="bookmarkFilled" size={14} color="warning" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <Row wrap gap="md">
        <Fact
          icon="check"
          color="primary"
          label={t('player.answeredCount', { answeredCount, total: attempt.questions.length })}
        />
        {attempt.allowBookmark && (
          <Fact
            icon="bookmarkFilled"
            color="warning"
            label={t('player.bookmarkCount', { count: bookmarks.length })}
          />
        )}
      </Row>
      <Row wrap onLayout={(event) => fitCells(event.nativeEvent.layout.width)}>
        {attempt.questions.map((question, questionIndex) => renderCell(question.id, questionIndex))}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    height: MIN_CELL_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.tile,
    borderColor: colors.border,
  },
  answered: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  answerMark: { position: 'absolute', bottom: 2 },
  bookmarkMark: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.warningTint,
  },
}));
