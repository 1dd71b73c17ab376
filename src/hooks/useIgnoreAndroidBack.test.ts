import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useIgnoreAndroidBack } from './useIgnoreAndroidBack';

async function renderOnAndroid() {
  const removeListener = jest.fn();
  const addListener = jest.fn().mockReturnValue({ remove: removeListener });
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addListener);
  const { rerender } = await renderHook(useIgnoreAndroidBack, { initialProps: true });
  return { addListener, removeListener, rerender };
}

describe('useIgnoreAndroidBack', () => {
  it('marks the back event as handled', async () => {
    const { addListener } = await renderOnAndroid();

    const [, handleBackPress] = addListener.mock.calls[0];
    expect(handleBackPress()).toBe(true);
  });

  it('removes its listener when isIgnored becomes false', async () => {
    const { removeListener, rerender } = await renderOnAndroid();

    await rerender(false);

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
