import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Files are addressed by name, because iOS moves the document directory when the app updates. */
export interface MediaFiles {
  /** Moves a temporary file to where the system does not purge it, and returns its name. */
  keepFile: (temporaryUri: string) => Promise<string>;
  getUri: (fileName: string) => string;
  appendToForm: (form: FormData, fieldName: string, fileName: string) => Promise<void>;
  deleteFile: (fileName: string) => void;
  /** Deletes every kept file and every cached picture. */
  deleteAll: () => Promise<void>;
}

const getDirectory = () => new Directory(Paths.document, 'attachments');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const mediaFiles: MediaFiles = {
  async keepFile(temporaryUri) {
    const file = new File(temporaryUri);
    const fileName = `${randomUUID()}${file.extension}`;
    getDirectory().create({ idempotent: true });
    await file.move(getFile(fileName));
    return fileName;
  },
  getUri: (fileName) => getFile(fileName).uri,
  appendToForm(form, fieldName, fileName) {
    // React Native reads a part with a `uri` from disk, which the DOM types do not describe.
    const part = { uri: getFile(fileName).uri, name: fileName, type: 'application/octet-stream' };
    form.append(fieldName, part as unknown as Blob);
    return Promise.resolve();
  },
  deleteFile: (fileName) => deleteIfPresent(getFile(fileName)),
  async deleteAll() {
    deleteIfPresent(getDirectory());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
