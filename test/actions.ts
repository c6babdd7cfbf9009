import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button and presses it. Of several with that name it takes the last, which is a dialog's. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await fireEventAsync.press(buttons.at(-1)!);
}

export async function typeInto(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
