import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { spacing } from '../../theme';
import { getBlankChipIndexes, isAnswered } from '../../utils/answers';
import { RichText } from '../content/RichText';
import { Card, Row, Text } from '../ui';
import { BlankKeyList } from './BlankKeyList';
import { assignChip, countBlanks, swapChips } from './blanks';
import { DraggableChip, FloatingChip, StaticChip } from './DraggableChip';
import { DropBlank } from './DropBlank';
import { ReadOnlyBlank } from './ReadOnlyBlank';
import type { QuestionViewProps } from './types';
import type { DragSource } from './useChipDrag';
import { useDropTargets } from './useDropTargets';

/** The first of the two taps that fill a blank, in either order. */
type Selection = { chipIndex?: number; blankIndex?: number };

export function DragDropQuestion(props: QuestionViewProps): ReactElement {
  const { question, assets, answer, answerKey, blankResults, onAnswerChange } = props;
  const { stem, options, allowChipReuse = false } = question;
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Selection>({});
  const { registerBlank, registerContainer, dragHandlers, dragSource, dragPosition, hoveredBlankIndex } =
    useDropTargets(dropChip);
  const chipIndexes = getBlankChipIndexes(answer, countBlanks(stem));

  function changeAnswer(nextChipIndexes: (number | null)[]) {
    setSelection({});
    onAnswerChange?.(isAnswered(nextChipIndexes) ? nextChipIndexes : null);
  }

  function fillBlank(blankIndex: number, chipIndex: number | null) {
    changeAnswer(assignChip(chipIndexes, { blankIndex, chipIndex, allowChipReuse }));
  }

  function dropChip(blankIndex: number, source: DragSource) {
    if (source.kind === 'chip') fillBlank(blankIndex, source.index);
    else changeAnswer(swapChips(chipIndexes, source.index, blankIndex));
  }

  function pressChip(chipIndex: number) {
    if (selection.blankIndex !== undefined) fillBlank(selection.blankIndex, chipIndex);
    else setSelection(selection.chipIndex === chipIndex ? {} : { chipIndex });
  }

  function pressBlank(blankIndex: number) {
    if (selection.chipIndex !== undefined) fillBlank(blankIndex, selection.chipIndex);
    else if (chipIndexes[blankIndex] !== null) fillBlank(blankIndex, null);
    else setSelection(selection.blankIndex === blankIndex ? {} : { blankIndex });
  }

  function getOption(chipIndex: unknown): string {
    return typeof chipIndex === 'number' ? (options[chipIndex] ?? '') : '';
  }

  function renderBlank(blankNumber: number) {
    const blankIndex = blankNumber - 1;
    const option = getOption(chipIndexes[blankIndex]);
    const text = summarizeRichText(option);
    const content = option !== '' && <RichText source={option} assets={assets} variant="option" />;
    if (!onAnswerChange) {
      return (
        <ReadOnlyBlank blankNumber={blankNumber} text={text} isCorrect={blankResults?.[blankIndex]}>
          {content}
        </ReadOnlyBlank>
      );
    }
    const isTargeted = hoveredBlankIndex === blankIndex || selection.blankIndex === blankIndex;
    return (
      <View ref={(view) => registerBlank(blankIndex, view)} collapsable={false}>
        <DropBlank
          blankIndex={blankIndex}
          text={text}
          isHighlighted={isTargeted || selection.chipIndex !== undefined}
          isDragged={dragSource?.kind === 'blank' && dragSource.index === blankIndex}
          dragHandlers={dragHandlers}
          onPress={() => pressBlank(blankIndex)}
        >
          {content}
        </DropBlank>
      </View>
    );
  }

  function renderChip(option: string, chipIndex: number) {
    const isUsed = !allowChipReuse && chipIndexes.includes(chipIndex);
    if (isUsed || !onAnswerChange) {
      return <StaticChip key={chipIndex} text={option} assets={assets} isUsed={isUsed} />;
    }
    return (
      <DraggableChip
        key={chipIndex}
        chipIndex={chipIndex}
        text={option}
        assets={assets}
        isSelected={selection.chipIndex === chipIndex}
        isDragged={dragSource?.kind === 'chip' && dragSource.index === chipIndex}
        dragHandlers={dragHandlers}
        onPress={() => pressChip(chipIndex)}
      />
    );
  }

  return (
    <View ref={registerContainer} collapsable={false} style={styles.container}>
      <Card>
        <RichText source={stem} assets={assets} variant="question" renderBlank={renderBlank} />
      </Card>
      {Array.isArray(answerKey) ? (
        <BlankKeyList
          correctAnswers={answerKey.map((chipIndex, blankIndex) => (
            <RichText key={blankIndex} source={getOption(chipIndex)} assets={assets} variant="option" />
          ))}
        />
      ) : (
        <>
          <Text variant="caption" color="textSecondary">
            {t(allowChipReuse ? 'question.hints.dragdropWithReuse' : 'question.hints.dragdrop')}
          </Text>
          <Row wrap>{options.map(renderChip)}</Row>
        </>
      )}
      {dragSource?.kind === 'blank' && (
        <FloatingChip
          text={getOption(chipIndexes[dragSource.index])}
          assets={assets}
          position={dragPosition}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
