import { advanceTime, launchOffline } from '../../test-support/fakePhone';
import { buildCapturedPhoto, buildDraft, buildZone } from '../../test-support/localReportBuilders';
import { getFileNames } from '../utils/reportPhotos';

const draft = buildDraft();
const [zone] = draft.zones;

it("keeps a removed photo's files during the session, for Undo", async () => {
  const phone = await launchOffline([draft]);

  phone.getEditor(draft.id).removePhoto(zone.id, zone.photos[0].id);
  await advanceTime(60_000);

  expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(draft));
});

it("deletes a removed photo's files at the next launch", async () => {
  const phone = await launchOffline([draft]);
  phone.getEditor(draft.id).removePhoto(zone.id, zone.photos[0].id);
  await advanceTime();

  await phone.restartApp();

  expect(phone.photoFileStore.listFileNames()).toEqual([]);
});

it('keeps the files of a user who is signed out', async () => {
  const phone = await launchOffline([draft]);
  await phone.sessionManager.signOut();

  await phone.restartApp();

  expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(draft));
});

it('keeps a photo that was resized but not yet recorded when the app was killed', async () => {
  const pendingPhoto = { ...buildCapturedPhoto(), id: 'photo-1' };
  const phone = await launchOffline([
    buildDraft({ zones: [buildZone({ pendingPhotos: [pendingPhoto] })] }),
  ]);
  const { fileName } = await phone.photoFileStore.savePhoto(pendingPhoto.uri, pendingPhoto.id);

  await phone.restartApp();

  expect(phone.photoFileStore.hasFile(fileName)).toBe(true);
});

it('deletes nothing when a stored report cannot be read', async () => {
  const phone = await launchOffline([draft]);
  jest.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));

  await phone.restartApp();

  expect(phone.photoFileStore.listFileNames()).toEqual(getFileNames(draft));
});
