import { createDeferred } from '../../test-support/deferred';
import { advanceTime, launchOffline } from '../../test-support/fakePhone';
import {
  buildCapturedPhoto,
  buildDraft,
  buildPhoto,
  buildSignature,
  buildSigningDetails,
} from '../../test-support/localReportBuilders';
import type { StoredPhoto } from '../types/appServices';

const draft = buildDraft();
const [zone] = draft.zones;

it('stores the signature, the idempotency key and the lock in one write', async () => {
  const phone = await launchOffline([draft]);
  const details = buildSigningDetails();
  const setItem = jest.spyOn(phone.storage, 'setItem');

  await phone.confirmReport(draft.id, details);

  const storedValues = setItem.mock.calls.map(([, value]) => JSON.parse(value));
  expect(storedValues).toMatchObject([{ ...details, status: 'sending' }]);
});

it('leaves the report a draft when the write fails', async () => {
  const phone = await launchOffline([draft]);
  phone.storage.isFull = true;

  await expect(phone.confirmReport(draft.id)).rejects.toMatchObject({
    code: 'storage_write_failed',
  });

  expect(phone.getReport(draft.id)).toEqual(draft);
});

it('includes an edit whose autosave has not finished', async () => {
  const phone = await launchOffline([draft]);

  phone.getEditor(draft.id).setGeneralComment('Returned late');
  await phone.confirmReport(draft.id);
  await phone.restartApp();

  expect(phone.getReport(draft.id)).toMatchObject({
    status: 'sending',
    generalComment: 'Returned late',
  });
});

it('is not undone by an autosave that starts during its write', async () => {
  const phone = await launchOffline([draft]);
  jest.spyOn(phone.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    phone.getEditor(draft.id).setGeneralComment('Late edit');
    phone.storage.items.set(key, value);
  });

  await phone.confirmReport(draft.id);
  await advanceTime();
  await phone.restartApp();

  expect(phone.getReport(draft.id)).toMatchObject({ status: 'sending', generalComment: '' });
});

it('keeps the first signature when Confirm is pressed twice', async () => {
  const phone = await launchOffline([draft]);
  const firstDetails = buildSigningDetails();

  await Promise.allSettled([
    phone.confirmReport(draft.id, firstDetails),
    phone.confirmReport(draft.id),
  ]);

  expect(phone.getReport(draft.id)).toMatchObject(firstDetails);
});

it('waits for a photo that is still being resized', async () => {
  const phone = await launchOffline([draft]);
  const resizing = createDeferred<StoredPhoto>();
  jest.spyOn(phone.photoFileStore, 'savePhoto').mockReturnValueOnce(resizing.promise);
  phone.getEditor(draft.id).addPhotos(zone.id, [buildCapturedPhoto()]);

  const confirmation = phone.confirmReport(draft.id);
  await advanceTime();
  resizing.resolve(await phone.photoFileStore.savePhoto('file:///source.jpg', buildPhoto().id));
  await confirmation;

  expect(phone.getReport(draft.id)?.zones[0].photos).toHaveLength(2);
});

it('rejects when a photo that it waits for cannot be resized', async () => {
  const phone = await launchOffline([draft]);
  jest.spyOn(phone.photoFileStore, 'savePhoto').mockRejectedValue(new Error('Out of memory'));
  phone.getEditor(draft.id).addPhotos(zone.id, [buildCapturedPhoto()]);

  await expect(phone.confirmReport(draft.id)).rejects.toMatchObject({ code: 'photo_dropped' });
});

it('names the zone whose photo file is missing', async () => {
  const phone = await launchOffline([draft]);
  phone.photoFileStore.fileNames.clear();

  await expect(phone.confirmReport(draft.id)).rejects.toMatchObject({
    code: 'photo_file_missing',
    values: { zoneName: zone.name },
  });
});

it('rejects a signature that is a lone dot', async () => {
  const phone = await launchOffline([draft]);
  const signature = buildSignature({ strokes: [[{ x: 10, y: 10 }]] });

  const confirmation = phone.confirmReport(draft.id, buildSigningDetails({ signature }));

  await expect(confirmation).rejects.toMatchObject({ code: 'report_incomplete' });
});
