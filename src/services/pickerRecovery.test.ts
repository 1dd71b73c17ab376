import { recoverPickedPhotos } from './pickerRecovery';
import { neverRespond } from '../../test-support/fakeApi';
import { advanceTime, launchOffline } from '../../test-support/fakePhone';
import {
  buildCapturedPhoto,
  buildDraft,
  buildPhotos,
  buildZone,
} from '../../test-support/localReportBuilders';
import { MAX_PHOTOS_PER_ZONE } from '../constants/limits';

const emptyZone = buildZone();
const fullZone = buildZone({ photos: buildPhotos(MAX_PHOTOS_PER_ZONE) });
const partialZone = buildZone({ photos: buildPhotos(MAX_PHOTOS_PER_ZONE - 3) });
const draft = buildDraft({ zones: [fullZone, emptyZone, partialZone] });

it('adds the photo to its zone after the app is killed behind the camera', async () => {
  const phone = await launchOffline([draft]);
  const { photoPicker } = phone.services;
  photoPicker.pickFromCamera.mockImplementation(neverRespond);
  photoPicker.getPendingPhotos.mockResolvedValue([
    buildCapturedPhoto({ captureSource: 'library' }),
  ]);
  void phone.getEditor(draft.id).pickPhotos(emptyZone.id, 'camera');
  await advanceTime();

  await phone.restartApp();
  await recoverPickedPhotos(phone.session, photoPicker);
  await advanceTime();

  expect(phone.getReport(draft.id)?.zones[1].photos).toMatchObject([{ captureSource: 'camera' }]);
});

it('does not add the result of a later picker, such as the logo picker', async () => {
  const phone = await launchOffline([draft]);
  const { photoPicker } = phone.services;
  photoPicker.getPendingPhotos.mockResolvedValue([buildCapturedPhoto()]);
  await phone.getEditor(draft.id).pickPhotos(emptyZone.id, 'camera');

  await phone.restartApp();

  expect(await recoverPickedPhotos(phone.session, photoPicker)).toBe(0);
});

it('limits the library selection to the photos that fit', async () => {
  const phone = await launchOffline([draft]);

  await phone.getEditor(draft.id).pickPhotos(partialZone.id, 'library');

  expect(phone.services.photoPicker.pickFromLibrary).toHaveBeenCalledWith(3);
});

it('reports the limit instead of opening the picker for a full zone', async () => {
  const phone = await launchOffline([draft]);
  const errors = phone.recordBackgroundErrors();

  await phone.getEditor(draft.id).pickPhotos(fullZone.id, 'camera');

  expect(errors).toMatchObject([{ code: 'zone_photo_limit' }]);
  expect(phone.services.photoPicker.pickFromCamera).not.toHaveBeenCalled();
});

it('opens one picker on a double tap', async () => {
  const phone = await launchOffline([draft]);
  const { pickPhotos } = phone.getEditor(draft.id);

  await Promise.all([pickPhotos(emptyZone.id, 'camera'), pickPhotos(emptyZone.id, 'camera')]);

  expect(phone.services.photoPicker.pickFromCamera).toHaveBeenCalledTimes(1);
});
