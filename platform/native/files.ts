import { Directory, File, Paths } from "expo-file-system";

import type { PhotoFiles } from "@/platform/photo-files";
import type { TextFiles } from "@/platform/text-files";

const photoDirectoryUri = Paths.join(Paths.document, "photos");

// Lists call this for every unsent photo, so it parses no URL and creates no native object.
const getPhotoUri = (fileName: string) => `${photoDirectoryUri}/${fileName}`;
const getPhotoFile = (fileName: string) => new File(getPhotoUri(fileName));
const getTextFile = (fileName: string) => new File(Paths.document, "data", fileName);

function createParentDirectory(file: File) {
  file.parentDirectory.create({ idempotent: true, intermediates: true });
}

async function deleteFile(file: File) {
  if (file.exists) file.delete();
}

export const nativePhotoFiles: PhotoFiles = {
  async save(sourceUri, fileName) {
    const file = getPhotoFile(fileName);
    createParentDirectory(file);
    await new File(sourceUri).move(file);
  },
  getUri: getPhotoUri,
  exists: async (fileName) => getPhotoFile(fileName).exists,
  async list() {
    const directory = new Directory(photoDirectoryUri);
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  delete: (fileName) => deleteFile(getPhotoFile(fileName)),
};

export const nativeTextFiles: TextFiles = {
  async read(fileName) {
    const file = getTextFile(fileName);
    return file.exists ? file.text() : null;
  },
  // Written beside the target and then moved, so that a crash or a full disk truncates nothing.
  async write(fileName, content) {
    const temporaryFile = getTextFile(`${fileName}.tmp`);
    createParentDirectory(temporaryFile);
    temporaryFile.write(content);
    temporaryFile.moveSync(getTextFile(fileName), { overwrite: true });
  },
  delete: (fileName) => deleteFile(getTextFile(fileName)),
};
