import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../ui';
import { BlankBox } from './BlankBox';
import { useChipDrag, type ChipDragHandlers } from './useChipDrag';

type Props = {
  blankIndex: number;
  /** The chip's text for a screen reader; `children` displays it. */
  text: string;
  children?: ReactNode;
  isHighlighted: boolean;
  isDragged: boolean;
  dragHandlers: ChipDragHandlers;
  onPress: () => void;
};

/** A blank that takes a chip. Once filled, it can be dragged onto another blank. */
export function DropBlank(props: Props): ReactElement {
  const { blankIndex, text, children, isHighlighted, isDragged, dragHandlers, onPress } = props;
  const { t } = useTranslation();
  const { gesture, pressProps, setOriginView } = useChipDrag(
    { kind: 'blank', index: blankIndex },
    dragHandlers,
    onPress,
  );
  const blankNumber = blankIndex + 1;
  const isFilled = Boolean(children);

  return (
    <GestureDetector gesture={gesture.enabled(isFilled)}>
      <View ref={setOriginView} collapsable={false} style={isDragged && styles.dragged}>
        <Touchable
          aria-label={t(isFilled ? 'question.filledBlank' : 'question.emptyBlank', {
            number: blankNumber,
            text,
          })}
          accessibilityHint={t(isFilled ? 'question.filledBlankHint' : 'question.emptyBlankHint')}
          {...pressProps}
        >
          <BlankBox blankNumber={blankNumber} isHighlighted={isHighlighted}>
            {children}
          </BlankBox>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ dragged: { opacity: 0.4 } });
