import { fireEvent } from '@testing-library/react-native';

type PressTarget = Parameters<typeof fireEvent.press>[0];

/** A double tap. `Date.now` is constant, so that a slow render does not separate the two presses. */
export async function pressTwice(firstTarget: PressTarget, secondTarget = firstTarget) {
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
  await fireEvent.press(firstTarget);
  await fireEvent.press(secondTarget);
  dateSpy.mockRestore();
}
