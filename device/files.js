import { Directory, File, FileMode, Paths } from "expo-file-system";

function emptyFileAt(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** Files by URI. Only paths are ever stored, since the folders' URIs change between updates. */
export const files = {
  documentUri: (path) => Paths.join(Paths.document, path),
  cacheUri: (path) => Paths.join(Paths.cache, path),

  exists: async (uri) => Paths.info(uri).exists,
  read: async (uri) => new File(uri).bytes(),
  write: async (uri, bytes) => emptyFileAt(uri).write(bytes),

  /** For a file too large to hold in memory. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size,
      async read(start, length) {
        handle.offset = start;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const handle = emptyFileAt(uri).open(FileMode.WriteOnly);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async move(fromUri, toUri) {
    const target = new File(toUri);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(fromUri).move(target, { overwrite: true });
  },

  /** The names in a folder; none if it is not there. */
  async list(uri) {
    const folder = new Directory(uri);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  /** Removes a file, or a folder with all it holds. One that is not there is no error. */
  async remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
};
