import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

const getAbsolutePath = path => `${CachesDirectoryPath}/${path}`;

const createParentDirectory = path =>
  mkdir(getAbsolutePath(path.slice(0, path.lastIndexOf('/'))));

const hasFile = path => exists(getAbsolutePath(path));

const removePath = async path => {
  // unlink rejects when the path does not exist.
  if (await hasFile(path)) {
    await unlink(getAbsolutePath(path));
  }
};

/** Moves the file at the absolute `sourcePath` to `path` in the cache. */
export const moveIntoCache = async (sourcePath, path) => {
  await createParentDirectory(path);
  // On iOS, moveFile rejects when the destination exists.
  await removePath(path);
  await moveFile(sourcePath, getAbsolutePath(path));
};

/** Every `path` is relative to the cache directory. */
export const fileCache = {
  getFileUrl: path => `file://${getAbsolutePath(path)}`,
  hasFile,
  removePath,
  moveFile: (sourcePath, path) =>
    moveIntoCache(getAbsolutePath(sourcePath), path),
  async writeFile(path, content, encoding) {
    await createParentDirectory(path);
    await writeFile(getAbsolutePath(path), content, encoding);
  },
};
