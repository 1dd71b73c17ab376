import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const ROOT_DIRECTORY_NAME = 'session-files';

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Returns an empty directory for files that must not outlive the session. */
export function resetCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, name);
  deleteDirectory(directory);
  directory.create({ intermediates: true });
  return directory;
}

export async function clearFileCache(): Promise<void> {
  deleteDirectory(new Directory(Paths.cache, ROOT_DIRECTORY_NAME));
  await Image.clearDiskCache();
}
