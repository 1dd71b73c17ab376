import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { useDraftEditor } from './useDraftEditor';
import { useLocalReport } from './useLocalReports';
import {
  buildCapturedPhoto,
  buildDraft,
  buildPhotos,
  buildSignature,
  buildZone,
  renderHookWithProviders,
} from '../../test-support';
import { MAX_PHOTOS_PER_ZONE } from '../constants/limits';

const zone = buildZone({ photos: buildPhotos(MAX_PHOTOS_PER_ZONE) });
const draft = buildDraft({
  zones: [buildZone(), zone, buildZone()],
  uploadedPhotoIds: zone.photos.map(({ id }) => id),
});

async function renderEditor() {
  const rendered = await renderHookWithProviders(
    () => ({
      editor: useDraftEditor(draft.id),
      photos: useLocalReport(draft.id, (report) => report.zones.flatMap(({ photos }) => photos)),
    }),
    { localReports: [draft] }
  );
  return { ...rendered, editor: rendered.getResult().editor };
}

it('restores a removed photo at its index on Undo', async () => {
  const { editor, getResult } = await renderEditor();
  const undoRemoval = await act(() => editor.removePhoto(zone.id, zone.photos[3].id));

  await act(undoRemoval);

  expect(getResult().photos).toEqual(zone.photos);
});

it('restores a removed zone once when Undo is pressed twice', async () => {
  const { editor, getLocalReport } = await renderEditor();
  const undoRemoval = await act(() => editor.removeZone(zone.id));

  await act(undoRemoval);
  await act(undoRemoval);

  expect(getLocalReport(draft.id)?.zones).toEqual(draft.zones);
});

it('does not re-render a component that selects photos when a note changes', async () => {
  const { editor, results } = await renderEditor();
  const renderCount = results.length;

  await act(() => editor.setZoneNote(zone.id, 'Scratch'));

  expect(results).toHaveLength(renderCount);
});

it('tells the user about a 21st photo', async () => {
  const { editor } = await renderEditor();

  await act(() => editor.addPhotos(zone.id, [buildCapturedPhoto()]));

  expect(await screen.findByText('This zone already has 20 photos.')).toBeOnTheScreen();
});

it('tells the user when an edit cannot be saved', async () => {
  const { editor } = await renderEditor();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await act(() => editor.setZoneNote(zone.id, 'Scratch'));

  expect(await screen.findByText(/Could not save to this phone/)).toBeOnTheScreen();
});

it("keeps the author's signature when the author edits the draft afterwards", async () => {
  const { editor, getLocalReport } = await renderEditor();
  await act(() => editor.setAuthorSignature(buildSignature()));

  await act(() => editor.setZoneNote(zone.id, 'Scratch'));

  expect(getLocalReport(draft.id)?.authorSignature).toEqual(buildSignature());
});
