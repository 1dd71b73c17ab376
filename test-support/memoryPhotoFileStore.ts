import type { PhotoFileStore, StoredPhoto } from '../src/types/appServices';
import { getPhotoFileNames } from '../src/utils/photoFileNames';

/** A file's content is its name. */
export class MemoryPhotoFileStore implements PhotoFileStore {
  readonly fileNames = new Set<string>();

  async retainSource(_sourceUri: string): Promise<void> {}

  async savePhoto(_sourceUri: string, photoId: string): Promise<StoredPhoto> {
    const { fileName, thumbnailFileName } = getPhotoFileNames(photoId);
    this.fileNames.add(fileName).add(thumbnailFileName);
    return { fileName, thumbnailFileName, width: 2048, height: 1536 };
  }

  async downloadFile(_url: string, fileName: string): Promise<void> {
    this.fileNames.add(fileName);
  }

  getUri(fileName: string): string {
    return `file:///documents/photos/${fileName}`;
  }

  hasFile(fileName: string): boolean {
    return this.fileNames.has(fileName);
  }

  listFileNames(): string[] {
    return [...this.fileNames];
  }

  async deleteFile(fileName: string): Promise<void> {
    this.fileNames.delete(fileName);
  }

  getUploadPart(fileName: string): Blob {
    if (!this.hasFile(fileName)) throw new Error(`fileName=${fileName} does not exist`);
    return new Blob([fileName], { type: 'image/jpeg' });
  }
}
