import type { PhotoDetail, ReportDetail } from './api';
import type { LinkedZone, LocalPhoto, PendingPhoto, SignedReport } from './localReport';

/** A photo on the phone or on the server. */
export type ReportPhoto = LocalPhoto | PhotoDetail;

/** A zone of a draft, of its linked report, or of a signed report. */
export interface ReportZone extends Omit<LinkedZone, 'photos'> {
  photos: ReportPhoto[];
  pendingPhotos?: PendingPhoto[];
}

/** A signed report, in the phone's upload queue or on the server. */
export type LockedReport = SignedReport | ReportDetail;
