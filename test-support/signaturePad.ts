import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const PAD_SIZE = { width: 350, height: 520 };

export const STROKE = [
  { x: 20, y: 80 },
  { x: 90, y: 40 },
  { x: 190, y: 120 },
];

export async function drawStroke(points = STROKE): Promise<void> {
  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: PAD_SIZE } });
  await act(() => fireGestureHandler(getByGestureTestId('signature-stroke'), points));
}
