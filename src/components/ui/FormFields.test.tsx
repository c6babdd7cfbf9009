import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithServices } from '../../../test/render';
import { Button } from './Button';
import { FormNumberField } from './FormFields';

function MarksForm({ onSubmit }: { onSubmit: (marks: number) => void }) {
  const { control, handleSubmit } = useForm({ defaultValues: { marks: 1 } });

  return (
    <>
      <FormNumberField control={control} name="marks" label="Marks" min={0.5} max={10} />
      <Button label="Save" onPress={handleSubmit(({ marks }) => onSubmit(marks))} />
    </>
  );
}

async function typeMarks(text: string): Promise<jest.Mock> {
  const onSubmit = jest.fn();
  await renderWithServices(<MarksForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Marks'), text);
  return onSubmit;
}

it('keeps a trailing decimal point while it is being typed', async () => {
  await typeMarks('2.');

  expect(await screen.findByDisplayValue('2.')).toBeOnTheScreen();
});

it('submits the typed text as a number', async () => {
  const onSubmit = await typeMarks('2,5');

  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(2.5));
});

it.each([
  ['', 'This is required'],
  ['two', 'Enter a number'],
  ['0', 'Enter 0.5 or more'],
  ['11', 'Enter 10 or less'],
  ['1.234', 'Use at most two decimals'],
])('rejects "%s" with "%s"', async (text, message) => {
  await typeMarks(text);

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
