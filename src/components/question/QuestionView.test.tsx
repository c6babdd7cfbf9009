import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderWithServices } from '../../../test/render';
import type { Answer } from '../../utils/answers';
import { QuestionView } from './QuestionView';
import type { DisplayedQuestion } from './types';

const SINGLE: DisplayedQuestion = {
  type: 'single',
  stem: 'Pick one',
  options: ['Lysosome', 'Ribosome', 'Vacuole'],
};
const MULTI: DisplayedQuestion = { ...SINGLE, type: 'multi' };
const FILL: DisplayedQuestion = { type: 'fill', stem: 'Water is [[1]] and [[2]].', options: [] };
const DRAG_DROP: DisplayedQuestion = { ...FILL, type: 'dragdrop', options: ['oxygen', 'hydrogen', 'neon'] };

async function renderAnswerable(question: DisplayedQuestion, initialAnswer: Answer | null = null) {
  const onAnswerChange = jest.fn();
  function AnswerableQuestion() {
    const [answer, setAnswer] = useState(initialAnswer);
    onAnswerChange.mockImplementation(setAnswer);
    return <QuestionView question={question} answer={answer} onAnswerChange={onAnswerChange} />;
  }
  await renderWithServices(<AnswerableQuestion />);
  return onAnswerChange;
}

const pressLabel = (label: string | RegExp) => fireEvent.press(screen.getByLabelText(label));

describe('choice questions', () => {
  it('replaces the answer of a single-choice question', async () => {
    const onAnswerChange = await renderAnswerable(SINGLE, 0);

    pressLabel('B. Ribosome');

    expect(onAnswerChange).toHaveBeenLastCalledWith(1);
  });

  it('clears the answer when the chosen option is pressed again', async () => {
    const onAnswerChange = await renderAnswerable(SINGLE, 0);

    pressLabel('A. Lysosome');

    expect(onAnswerChange).toHaveBeenLastCalledWith(null);
  });

  it('collects the options of a multiple-choice question', async () => {
    const onAnswerChange = await renderAnswerable(MULTI, [2]);

    pressLabel('A. Lysosome');

    expect(onAnswerChange).toHaveBeenLastCalledWith([0, 2]);
  });

  it('marks the correct and the wrongly chosen option when the key is revealed', async () => {
    await renderWithServices(<QuestionView question={SINGLE} answer={1} answerKey={0} />);

    expect(screen.getByLabelText('A. Lysosome, Correct answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('B. Ribosome, Chosen · incorrect')).toBeOnTheScreen();
  });
});

describe('fill in the blank', () => {
  it('answers with one text per blank', async () => {
    const onAnswerChange = await renderAnswerable(FILL);

    fireEvent.changeText(screen.getByLabelText('Blank 2'), 'oxygen');

    expect(onAnswerChange).toHaveBeenLastCalledWith(['', 'oxygen']);
  });

  it('turns off autocorrect, suggestions and capitalization', async () => {
    await renderAnswerable(FILL);

    expect(screen.getByLabelText('Blank 1').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
      autoCapitalize: 'none',
    });
  });

  it('shows the verdict and the accepted answers when the key is revealed', async () => {
    await renderWithServices(
      <QuestionView
        question={FILL}
        answer={['H', 'neon']}
        answerKey={[['H'], ['O', 'oxygen']]}
        blankResults={[true, false]}
      />,
    );

    expect(screen.getByLabelText('Blank 2: neon, incorrect')).toBeOnTheScreen();
    expect(screen.getByText('O or oxygen')).toBeOnTheScreen();
  });
});

describe('drag and drop', () => {
  /** The dragged view is measured first, and then the two blanks, at y = 0 and y = 100. */
  function dragView(testId: string, startY: number, distanceY: number, endState: State = State.END) {
    const measureInWindow = jest.mocked(View.prototype.measureInWindow);
    for (const y of [startY, 0, 100])
      measureInWindow.mockImplementationOnce((report) => report(0, y, 100, 44));
    act(() =>
      fireGestureHandler(getByGestureTestId(testId), [
        { state: State.BEGAN, absoluteY: startY },
        { state: State.ACTIVE, absoluteY: startY + distanceY },
        { state: endState, absoluteY: startY + distanceY },
      ]),
    );
  }

  const dragChip = (chipIndex: number, distanceY: number, endState?: State) =>
    dragView(`chip-${chipIndex}`, 300, distanceY, endState);
  const dragFirstBlank = (distanceY: number) => dragView('blank-0', 0, distanceY);

  it('moves a placed chip to the empty blank that it is dropped on', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP, [1, null]);

    dragFirstBlank(100);

    expect(onAnswerChange).toHaveBeenLastCalledWith([null, 1]);
  });

  it('swaps a placed chip with the one that it is dropped on', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP, [1, 0]);

    dragFirstBlank(100);

    expect(onAnswerChange).toHaveBeenLastCalledWith([0, 1]);
  });

  it('does not treat the release that ends a drag as a press', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP, [1, 0]);
    dragFirstBlank(100);

    pressLabel('Blank 1: oxygen');

    expect(onAnswerChange).toHaveBeenLastCalledWith([0, 1]);
  });

  it('keeps a placed chip that is dropped outside the blanks', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP, [1, 0]);

    dragFirstBlank(300);

    expect(onAnswerChange).not.toHaveBeenCalled();
  });

  it('fills the blank that a chip is dropped on', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP);

    dragChip(1, -200);

    expect(onAnswerChange).toHaveBeenLastCalledWith([null, 1]);
  });

  it('ignores a chip that is dropped outside the blanks', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP);

    dragChip(1, -50);

    expect(onAnswerChange).not.toHaveBeenCalled();
  });

  it('ignores a drag that the system cancels', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP);

    dragChip(1, -200, State.CANCELLED);

    expect(onAnswerChange).not.toHaveBeenCalled();
  });

  it.each([
    ['hydrogen', 'Blank 1, empty'],
    ['Blank 1, empty', 'hydrogen'],
  ])('fills a blank by pressing "%s" and then "%s"', async (firstLabel, secondLabel) => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP);

    pressLabel(firstLabel);
    pressLabel(secondLabel);

    expect(onAnswerChange).toHaveBeenLastCalledWith([1, null]);
  });

  it('empties a filled blank when it is pressed', async () => {
    const onAnswerChange = await renderAnswerable(DRAG_DROP, [1, 0]);

    pressLabel('Blank 1: hydrogen');

    expect(onAnswerChange).toHaveBeenLastCalledWith([null, 0]);
  });

  it('withdraws a used chip', async () => {
    await renderAnswerable(DRAG_DROP, [1, null]);

    expect(screen.queryByLabelText('hydrogen')).toBeNull();
  });

  it('lets one chip fill several blanks when reuse is allowed', async () => {
    const onAnswerChange = await renderAnswerable({ ...DRAG_DROP, allowChipReuse: true }, [1, null]);

    pressLabel('hydrogen');
    pressLabel('Blank 2, empty');

    expect(onAnswerChange).toHaveBeenLastCalledWith([1, 1]);
  });
});
