import { toMediaSource } from './mediaSource';
import { matchesReportFilters, type ReportFilters } from './reportFilters';
import { getPhotos } from './reportPhotos';
import type { ReportSummary } from '../types/api';
import type { LocalReport } from '../types/localReport';

/** A row of History: a draft, a queued report or a report on the server. */
export interface HistoryItem extends Omit<
  ReportSummary,
  'status' | 'failureReason' | 'signedAt' | 'thumbnail'
> {
  status: ReportSummary['status'] | 'draft';
  /** The signing time, or the creation time of a draft. */
  timestamp: string;
  thumbnail: { uri: string; cacheKey?: string } | null;
}

export function convertLocalReport(
  report: LocalReport,
  authorId: string,
  getPhotoUri: (fileName: string) => string
): HistoryItem {
  const firstPhoto = getPhotos(report).at(0);
  return {
    id: report.id,
    type: report.type,
    direction: report.direction,
    linkedReportId: report.linkedReport?.id ?? null,
    status: report.status,
    subject: report.subject,
    clientId: report.client.id,
    clientName: report.client.name,
    authorId,
    authorName: report.authorName,
    hasBouncedDelivery: false,
    timestamp: report.status === 'draft' ? report.createdAt : report.signedAt,
    thumbnail: firstPhoto ? { uri: getPhotoUri(firstPhoto.thumbnailFileName) } : null,
  };
}

function convertReportSummary({ signedAt, thumbnail, ...summary }: ReportSummary): HistoryItem {
  return {
    ...summary,
    timestamp: signedAt,
    thumbnail: thumbnail && toMediaSource(thumbnail),
  };
}

/**
 * Returns one list, newest first. `summaries` are already filtered by the server. A report that
 * is both on the phone and on the server appears once, in its local state.
 */
export function mergeHistoryItems(
  localItems: HistoryItem[],
  summaries: ReportSummary[],
  filters: ReportFilters
): HistoryItem[] {
  const localIds = new Set(localItems.map(({ id }) => id));
  return [
    ...localItems.filter((item) => matchesReportFilters(item, filters)),
    ...summaries.filter(({ id }) => !localIds.has(id)).map(convertReportSummary),
  ].sort((first, second) => Date.parse(second.timestamp) - Date.parse(first.timestamp));
}

/** Groups `items` by calendar day in the device's time zone, as SectionList sections. */
export function groupByDay(items: HistoryItem[]): { key: string; data: HistoryItem[] }[] {
  const itemsByDay = new Map<string, HistoryItem[]>();
  for (const item of items) {
    const day = new Date(item.timestamp).toDateString();
    itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
  }
  return Array.from(itemsByDay, ([key, data]) => ({ key, data }));
}
