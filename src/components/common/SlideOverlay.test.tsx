import { fireEvent, screen } from '@testing-library/react-native';

import { SlideOverlay } from './SlideOverlay';
import { renderWithProviders } from '../../../test-support';

afterEach(() => jest.mocked(Date.now).mockRestore());

async function pressBackdropAfter(delayMs: number) {
  const onClose = jest.fn();
  const openedAt = Date.now();
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(openedAt);
  await renderWithProviders(
    <SlideOverlay isVisible edge="bottom" label="Fuel" onClose={onClose} />
  );

  dateSpy.mockReturnValue(openedAt + delayMs);
  await fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  return onClose;
}

it('stays open when the second tap of a double tap hits the backdrop', async () => {
  const onClose = await pressBackdropAfter(300);

  expect(onClose).not.toHaveBeenCalled();
});

it('closes on a later press on the backdrop', async () => {
  const onClose = await pressBackdropAfter(600);

  expect(onClose).toHaveBeenCalledTimes(1);
});
