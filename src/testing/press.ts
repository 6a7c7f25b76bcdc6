import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button called `name`, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the radio button called `name`, then presses it. */
export async function pressRadio(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
