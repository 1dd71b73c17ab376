export function getPhotoFileNames(photoId: string) {
  return { fileName: `${photoId}.jpg`, thumbnailFileName: `${photoId}.thumbnail.jpg` };
}
