import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { listQuickScores } from '../../lib/paper/correctionEdits';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import { Row, Stack, Text, Touchable } from '../ui';

/** The padding of the screen and of the card, and the card's border. */
const SIDE_INSET = spacing.lg + spacing.md + 1;
/** Below this window height a second row would leave too little room for the page. */
const MIN_HEIGHT_FOR_TWO_ROWS = 700;

type Props = {
  title: string;
  maxMarks: number;
  score: number | undefined;
  onSelect: (score: number) => void;
};

/** One-tap marks. All of them are visible at once, in larger steps where the screen is too small. */
export function QuickScores({ title, maxMarks, score, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const columnCount = Math.floor((width - 2 * SIDE_INSET + spacing.xs) / (MIN_TOUCH_SIZE + spacing.xs));
  const scores = listQuickScores(maxMarks, height < MIN_HEIGHT_FOR_TWO_ROWS ? columnCount : 2 * columnCount);
  const middleIndex = Math.ceil(scores.length / 2);
  const rows =
    scores.length > columnCount ? [scores.slice(0, middleIndex), scores.slice(middleIndex)] : [scores];

  function renderScore(quickScore: number) {
    const isFullMarks = quickScore === maxMarks;
    const unselectedColor = isFullMarks ? 'success' : 'text';
    return (
      <Touchable
        key={quickScore}
        aria-label={t('paper.correction.giveMark', { title, count: quickScore })}
        onPress={() => onSelect(quickScore)}
        style={[styles.score, isFullMarks && styles.fullScore, quickScore === score && styles.selectedScore]}
      >
        <Text variant="button" tabular color={quickScore === score ? 'onPrimary' : unselectedColor}>
          {formatNumber(quickScore)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="xs">
      {rows.map((row, index) => (
        <Row key={index} gap="xs">
          {row.map(renderScore)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  score: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
  fullScore: { backgroundColor: colors.successTint },
  selectedScore: { backgroundColor: colors.primary },
}));
