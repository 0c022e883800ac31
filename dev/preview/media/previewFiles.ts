import { del, set, values } from 'idb-keyval';
import type { FileName, FileStore } from '@/services/device/media';

const kept = new Map<FileName, { file: File; uri: string }>();
const remember = (file: File) => kept.set(file.name, { file, uri: URL.createObjectURL(file) });

/** `uriOf` answers at once, so this must finish before the app renders. */
export async function openPreviewFiles() {
  (await values<File>()).forEach(remember);
}

export async function keepBlob(blob: Blob, extension: string): Promise<FileName> {
  // A chosen file is only a link to the disk until its bytes are read.
  const bytes = await blob.arrayBuffer();
  const file = new File([bytes], `${crypto.randomUUID()}.${extension}`, { type: blob.type });
  await set(file.name, file);
  remember(file);
  return file.name;
}

export const previewFiles: FileStore = {
  keep: async (uri, extension) => keepBlob(await (await fetch(uri)).blob(), extension),

  uriOf: (name) => kept.get(name)?.uri ?? '',

  async attach(form, field, name) {
    const entry = kept.get(name);
    if (entry) form.append(field, entry.file);
    return entry !== undefined;
  },

  async remove(name) {
    // Its address stays good until the page closes, for a picture that is still on screen.
    kept.delete(name);
    await del(name);
  },

  list: async () => [...kept.keys()],
};
