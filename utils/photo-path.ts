const EXTENSION = ".jpg";

// A photo's file name carries its id, so every upload of that file sends the same id.
export function getPhotoPath(photoId: string): string {
  return photoId + EXTENSION;
}

export function getPhotoId(photoPath: string): string {
  return photoPath.slice(0, -EXTENSION.length);
}
