import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { ReviewScreen } from './ReviewScreen';
import { SignatureScreen } from './SignatureScreen';
import { buildDraft, buildPhotos, buildZone, renderWithProviders } from '../../../test-support';
import { drawStroke } from '../../../test-support/signaturePad';
import { MarkedPhoto } from '../../components/photos/MarkedPhoto';
import type { RootStackParamList } from '../../types/navigation';

jest.mock('../../components/photos/MarkedPhoto', () => ({ MarkedPhoto: jest.fn(() => null) }));

const photoMock = jest.mocked(MarkedPhoto);
const Stack = createStackNavigator<RootStackParamList>();

async function renderLargeDraft() {
  const zones = Array.from({ length: 20 }, () => buildZone({ photos: buildPhotos(20) }));
  const draft = buildDraft({ zones });
  photoMock.mockClear();
  await renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen
          name="Review"
          component={ReviewScreen}
          initialParams={{ reportId: draft.id }}
        />
        <Stack.Screen name="Signature" component={SignatureScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { localReports: [draft], isOffline: true }
  );
}

describe('ReviewScreen with a 400-photo draft', () => {
  it('mounts only the thumbnails of the first four zones', async () => {
    await renderLargeDraft();

    const uris = new Set(photoMock.mock.calls.map(([{ source }]) => source.uri));
    expect([...uris]).toEqual(Array(80).fill(expect.stringContaining('thumbnail')));
  });

  it('re-renders no photo list while the general comment is typed', async () => {
    await renderLargeDraft();
    photoMock.mockClear();

    await fireEvent.changeText(screen.getByLabelText('General comment'), 'Clean');

    expect(screen.getByDisplayValue('Clean')).toBeOnTheScreen();
    expect(photoMock).not.toHaveBeenCalled();
  });

  it('re-renders no photo list while a signature is drawn', async () => {
    await renderLargeDraft();
    await fireEvent.press(screen.getByLabelText('Sign'));
    photoMock.mockClear();

    await drawStroke();

    expect(screen.getByTestId('signature-path')).toBeOnTheScreen();
    expect(photoMock).not.toHaveBeenCalled();
  });
});
