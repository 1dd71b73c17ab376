import { act, fireEvent, screen } from '@testing-library/react-native';

/** The gallery renders its images once it knows its size. */
export async function layOutGallery(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 640 };
  await fireEvent(await screen.findByTestId('zoom-gallery'), 'layout', { nativeEvent: { layout } });
  // It reports its initial index on the next frame.
  await act(() => new Promise(requestAnimationFrame));
}
