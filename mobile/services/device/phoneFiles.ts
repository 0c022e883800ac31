import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '@/lib/newId';
import type { FileName, FileStore } from './media';

// The system may empty the cache at any time, and never touches the documents.
const folder = () => new Directory(Paths.document, 'media');
const fileNamed = (name: FileName) => new File(folder(), name);

export const phoneFiles: FileStore = {
  async keep(uri, extension) {
    const name = `${newId()}.${extension}`;
    folder().create({ idempotent: true });
    await new File(uri).copy(fileNamed(name));
    return name;
  },

  uriOf: (name) => fileNamed(name).uri,

  async attach(form, field, name) {
    const { exists, uri } = fileNamed(name);
    // React Native streams a part of this shape from disk. The DOM's types don't know it.
    const part = { uri, name, type: 'application/octet-stream' } as unknown as Blob;
    if (exists) form.append(field, part);
    return exists;
  },

  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },

  async list() {
    return folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
  },
};
