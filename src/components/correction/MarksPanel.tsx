import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { CorrectionEditor } from '../../hooks/useCorrectionEditor';
import { findNextUnmarkedIndex, getScore } from '../../lib/paper/correctionEdits';
import { formatRowTitle } from '../../lib/paper/formatRowTitle';
import type { SchemeRow } from '../../lib/papersApi';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { formatNumber, formatScore } from '../../utils/numbers';
import { Card, Text, Touchable } from '../ui';
import { MarkRow } from './MarkRow';

const TAB_WIDTH = 60;
/** How many tabs stay visible before the selected one. */
const LEADING_TAB_COUNT = 2;

type Props = { scheme: SchemeRow[]; editor: CorrectionEditor };

/** Marks one question at a time, and moves to the next unmarked one after each mark. */
export function MarksPanel({ scheme, editor }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { marks } = editor.correction;
  const tabScroller = useRef<ScrollView>(null);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(findNextUnmarkedIndex(scheme, marks, -1), 0),
  );
  const row = scheme[Math.min(selectedIndex, scheme.length - 1)];
  if (!row) return null;

  function selectRow(index: number) {
    setSelectedIndex(index);
    tabScroller.current?.scrollTo({ x: Math.max(index - LEADING_TAB_COUNT, 0) * TAB_WIDTH });
  }

  function changeScore(label: string, score: number, isFinal: boolean) {
    editor.setScore(label, score);
    if (isFinal) selectRow(findNextUnmarkedIndex(scheme, marks, selectedIndex));
  }

  return (
    <Card padded={false}>
      {scheme.length > 1 && (
        <ScrollView
          ref={tabScroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.tabScroller}
          contentContainerStyle={styles.grow}
        >
          <View role="tablist" style={[styles.tabs, styles.grow]}>
            {scheme.map((tabRow, index) => {
              const score = getScore(marks, tabRow.label);
              const status =
                score === undefined ? t('paper.correction.notMarked') : formatScore(score, tabRow.maxMarks);
              return (
                <Touchable
                  key={tabRow.label}
                  role="tab"
                  aria-selected={tabRow === row}
                  aria-label={`${formatRowTitle(tabRow.label)}: ${status}`}
                  onPress={() => selectRow(index)}
                  style={[styles.tab, tabRow === row && styles.selectedTab]}
                >
                  <Text
                    variant="caption"
                    color={tabRow === row ? 'primary' : 'textSecondary'}
                    numberOfLines={1}
                  >
                    {formatRowTitle(tabRow.label, 'shortQuestion')}
                  </Text>
                  <Text
                    variant="captionStrong"
                    tabular
                    color={score === undefined ? 'textSecondary' : 'text'}
                  >
                    {score === undefined ? '–' : formatNumber(score)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </ScrollView>
      )}
      <View style={styles.body}>
        <MarkRow
          row={row}
          score={getScore(marks, row.label)}
          onChange={(score, isFinal) => changeScore(row.label, score, isFinal)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabScroller: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: colors.border },
  grow: { flexGrow: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    width: TAB_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: 2,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary, backgroundColor: colors.primaryTint },
  body: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
