import { pickPhotos } from './pickerRecovery';
import type { UserSession } from './userSession';
import type { CaptureSource } from '../types/api';
import type { CapturedPhoto, PhotoPicker } from '../types/appServices';
import type { DraftReport } from '../types/localReport';
import * as draftEdits from '../utils/draftEdits';
import * as photoEdits from '../utils/photoEdits';
import type { IdGenerator } from '../utils/reportCreation';
import * as zoneEdits from '../utils/zoneEdits';

type Undo = () => void;

interface DraftEditorOptions {
  reportId: string;
  userSession: Pick<
    UserSession,
    'localReportStore' | 'photoImporter' | 'userStorage' | 'backgroundErrors'
  >;
  photoPicker: PhotoPicker;
  createId: IdGenerator;
}

/**
 * Binds each edit to one draft. An edit applies at once and is saved in the background. One that
 * exceeds a limit changes nothing, emits its error on `backgroundErrors` and returns `false`.
 */
export function createDraftEditor({
  reportId,
  userSession,
  photoPicker,
  createId,
}: DraftEditorOptions) {
  const { localReportStore, photoImporter, backgroundErrors } = userSession;

  function tryEdit(applyEdit: () => void): boolean {
    try {
      applyEdit();
      return true;
    } catch (error) {
      backgroundErrors.emit(error);
      return false;
    }
  }

  function bindEdit<Args extends unknown[]>(
    edit: (draft: DraftReport, ...args: Args) => DraftReport
  ) {
    return (...args: Args) =>
      tryEdit(() => localReportStore.updateDraft(reportId, (draft) => edit(draft, ...args)));
  }

  let isPickerOpen = false;

  async function openPicker(zoneId: string, captureSource: CaptureSource): Promise<void> {
    // Android cancels a second picker, which would remove the stored target of the first.
    if (isPickerOpen) return;
    isPickerOpen = true;
    const target = { reportId, zoneId, captureSource };
    await pickPhotos(userSession, photoPicker, target).catch(backgroundErrors.emit);
    isPickerOpen = false;
  }

  const getZones = () => localReportStore.getDraft(reportId)?.zones ?? [];
  const insertZone = bindEdit(zoneEdits.insertZone);
  const removeZone = bindEdit(zoneEdits.removeZone);
  const removePhoto = bindEdit(photoEdits.removePhoto);
  const restorePhoto = bindEdit(photoEdits.restorePhoto);

  return {
    setSubject: bindEdit(draftEdits.setSubject),
    setClient: bindEdit(draftEdits.setClient),
    setGeneralComment: bindEdit(draftEdits.setGeneralComment),
    setSignerName: bindEdit(draftEdits.setSignerName),
    setAuthorName: bindEdit(draftEdits.setAuthorName),
    setAuthorSignature: bindEdit(draftEdits.setAuthorSignature),
    setReportField: bindEdit(draftEdits.setReportField),
    removeReportField: bindEdit(draftEdits.removeReportField),
    renameZone: bindEdit(zoneEdits.renameZone),
    moveZone: bindEdit(zoneEdits.moveZone),
    setZoneNote: bindEdit(zoneEdits.setZoneNote),
    setZoneCondition: bindEdit(zoneEdits.setZoneCondition),
    setDamageMarkers: bindEdit(photoEdits.setDamageMarkers),

    addZone: (name: string) => insertZone(zoneEdits.createZone(createId(), name)),

    removeZone: (zoneId: string): Undo => {
      const zones = getZones();
      const index = zones.findIndex(({ id }) => id === zoneId);
      removeZone(zoneId);
      return () => {
        if (index >= 0) insertZone(zones[index], index);
        void photoImporter.importPendingPhotos();
      };
    },

    /** Returns at once; the photos are in the zone's `pendingPhotos` until they are resized. */
    addPhotos: (zoneId: string, photos: CapturedPhoto[]) =>
      tryEdit(() => photoImporter.addPhotos({ reportId, zoneId }, photos)),

    /** Opens the system camera or library and adds its photos. Never rejects. */
    pickPhotos: openPicker,

    removePhoto: (zoneId: string, photoId: string): Undo => {
      const photos = getZones().find(({ id }) => id === zoneId)?.photos ?? [];
      const index = photos.findIndex(({ id }) => id === photoId);
      removePhoto(zoneId, photoId);
      return () => {
        if (index >= 0) restorePhoto(zoneId, photos[index], index);
      };
    },
  };
}
