import type { ReportDetail, PhotoDetail } from '../types/api';
import type { PhotoFileStore } from '../types/appServices';
import type {
  LinkedReportSnapshot,
  LinkedZone,
  LocalPhoto,
  SignedReport,
} from '../types/localReport';
import { NetworkError } from '../utils/apiError';
import { getPhotoFileNames } from '../utils/photoFileNames';
import type { IdGenerator } from '../utils/reportCreation';
import { toReportLink } from '../utils/signing';

type FileDownloader = Pick<PhotoFileStore, 'downloadFile' | 'hasFile'>;

/** Skips an existing file, so that a retry resumes where the connection dropped. */
async function downloadMissingFile(photoFileStore: FileDownloader, url: string, fileName: string) {
  if (photoFileStore.hasFile(fileName)) return;
  await photoFileStore.downloadFile(url, fileName).catch((cause: unknown) => {
    throw new NetworkError(`Cannot download fileName=${fileName}`, { cause });
  });
}

async function downloadPhoto(
  photoFileStore: FileDownloader,
  photo: PhotoDetail
): Promise<LocalPhoto> {
  const { id, takenAt, captureSource, width, height, damageMarkers } = photo;
  const fileNames = getPhotoFileNames(`linked-${id}`);
  await Promise.all([
    downloadMissingFile(photoFileStore, photo.preview.url, fileNames.fileName),
    downloadMissingFile(photoFileStore, photo.thumbnail.url, fileNames.thumbnailFileName),
  ]);
  return { id, takenAt, captureSource, width, height, damageMarkers, ...fileNames };
}

/** Downloads one zone at a time, which bounds the number of concurrent requests. */
export async function downloadSnapshot(
  photoFileStore: FileDownloader,
  report: ReportDetail,
  createId: IdGenerator
): Promise<LinkedReportSnapshot> {
  const zones: LinkedZone[] = [];
  for (const { id, name, note, condition, photos } of report.zones) {
    const downloads = photos.map((photo) => downloadPhoto(photoFileStore, photo));
    zones.push({ id, name, note, condition, photos: await Promise.all(downloads) });
  }
  const reportFields = report.reportFields.map((field) => ({ ...field, id: createId() }));
  return { ...toReportLink(report), zones, reportFields };
}

/** The snapshot of a report that is still on the phone shares that report's files. */
export function createLocalSnapshot(report: SignedReport): LinkedReportSnapshot {
  return { ...toReportLink(report), zones: report.zones, reportFields: report.reportFields };
}
