import { neverRespond } from '../../test-support/fakeApi';
import { advanceTime, launchOffline } from '../../test-support/fakePhone';
import {
  buildCapturedPhoto,
  buildDraft,
  buildPhotos,
  buildZone,
} from '../../test-support/localReportBuilders';
import { MAX_PHOTOS_PER_ZONE } from '../constants/limits';

const zone = buildZone();
const draft = buildDraft({ zones: [zone] });

it('records a photo in the draft before it is resized', async () => {
  const phone = await launchOffline([draft]);
  const photo = buildCapturedPhoto();

  phone.getEditor(draft.id).addPhotos(zone.id, [photo]);

  expect(phone.getReport(draft.id)?.zones[0]).toMatchObject({ pendingPhotos: [photo], photos: [] });
});

it("keeps each photo's date and source, in capture order", async () => {
  const phone = await launchOffline([draft]);
  const captures = [
    { takenAt: '2026-12-24T10:00:00.000Z', captureSource: 'library' },
    { takenAt: '2025-03-01T08:00:00.000Z', captureSource: 'camera' },
  ] as const;

  phone.getEditor(draft.id).addPhotos(
    zone.id,
    captures.map((capture) => buildCapturedPhoto(capture))
  );
  await advanceTime();

  expect(phone.getReport(draft.id)?.zones[0]).toMatchObject({
    pendingPhotos: [],
    photos: captures,
  });
});

it('resumes an import that a kill interrupted', async () => {
  const phone = await launchOffline([draft]);
  jest.spyOn(phone.photoFileStore, 'savePhoto').mockImplementationOnce(neverRespond);
  phone.getEditor(draft.id).addPhotos(zone.id, [buildCapturedPhoto()]);
  await advanceTime();

  await phone.restartApp();
  await phone.session.photoImporter.importPendingPhotos();

  expect(phone.getReport(draft.id)?.zones[0].photos).toHaveLength(1);
});

it('retains the source of a photo that waits behind another import', async () => {
  const phone = await launchOffline([draft]);
  const retainSource = jest.spyOn(phone.photoFileStore, 'retainSource');
  const photos = [buildCapturedPhoto(), buildCapturedPhoto()];

  phone.getEditor(draft.id).addPhotos(zone.id, photos);

  expect(retainSource.mock.calls.map(([uri]) => uri)).toEqual(photos.map(({ uri }) => uri));
});

it('reports an unreadable photo and imports the next one', async () => {
  const phone = await launchOffline([draft]);
  const errors = phone.recordBackgroundErrors();
  jest.spyOn(phone.photoFileStore, 'savePhoto').mockRejectedValueOnce(new Error('Cannot decode'));

  phone.getEditor(draft.id).addPhotos(zone.id, [buildCapturedPhoto(), buildCapturedPhoto()]);
  await advanceTime();

  expect(errors).toMatchObject([{ code: 'photo_import_failed', values: { zoneName: zone.name } }]);
  expect(phone.getReport(draft.id)?.zones[0].photos).toHaveLength(1);
});

it('keeps the photos that fit and reports the limit', async () => {
  const fullZone = buildZone({ photos: buildPhotos(MAX_PHOTOS_PER_ZONE - 1) });
  const phone = await launchOffline([{ ...draft, zones: [fullZone] }]);
  const errors = phone.recordBackgroundErrors();

  phone.getEditor(draft.id).addPhotos(fullZone.id, [buildCapturedPhoto(), buildCapturedPhoto()]);
  await advanceTime();

  expect(errors).toMatchObject([{ code: 'zone_photo_limit' }]);
  expect(phone.getReport(draft.id)?.zones[0].photos).toHaveLength(MAX_PHOTOS_PER_ZONE);
});

it('finishes the import when a zone removed during it is restored', async () => {
  const phone = await launchOffline([draft]);
  const editor = phone.getEditor(draft.id);
  editor.addPhotos(zone.id, [buildCapturedPhoto()]);
  const undoRemoval = editor.removeZone(zone.id);
  await advanceTime();

  undoRemoval();
  await advanceTime();

  expect(phone.getReport(draft.id)?.zones[0].photos).toHaveLength(1);
});
