import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { MediaLink } from '../types/api';
import type { PhotoFileStore } from '../types/appServices';
import type { LocalPhoto } from '../types/localReport';

export async function uploadPhoto(
  apiClient: ApiClient,
  photoFileStore: Pick<PhotoFileStore, 'getUploadPart'>,
  photo: LocalPhoto,
  signal?: AbortSignal
): Promise<void> {
  await apiClient.POST('/photos', {
    body: { id: photo.id, file: photo.fileName },
    bodySerializer: ({ id, file }) => {
      const formData = new FormData();
      formData.append('id', id);
      formData.append('file', photoFileStore.getUploadPart(file));
      return formData;
    },
    signal,
  });
}

export function fetchMediaLink(
  apiClient: ApiClient,
  workspaceId: string,
  key: string
): Promise<MediaLink> {
  const params = { header: getWorkspaceHeader(workspaceId), path: { key } };
  return readData(apiClient.GET('/media/{key}/link', { params }));
}
