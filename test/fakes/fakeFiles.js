const CACHE_URL = 'file:///cache/';

/** Returns the file services, and the `files` object that records and controls them. */
export const createFakeFileServices = () => {
  const files = {
    contents: new Map(),
    shared: [],
    isDiskFull: false,
    isSharingRefused: false,
  };

  const writeFile = async (path, content) => {
    if (files.isDiskFull) {
      throw new Error(`Simulated ENOSPC for path ${path}`);
    }
    files.contents.set(path, content);
  };

  const fileCache = {
    writeFile,
    getFileUrl: path => CACHE_URL + path,
    hasFile: async path => files.contents.has(path),
    moveFile: async (sourcePath, path) => {
      files.contents.set(path, files.contents.get(sourcePath));
      files.contents.delete(sourcePath);
    },
    removePath: async removedPath =>
      [...files.contents.keys()]
        .filter(path => `${path}/`.startsWith(`${removedPath}/`))
        .forEach(path => files.contents.delete(path)),
  };

  files.readUrl = url => files.contents.get(url.replace(CACHE_URL, ''));

  const shareFile = async (url, mimeType) => {
    if (files.isSharingRefused) {
      throw new Error(`Simulated refusal to share url ${url}`);
    }
    files.shared.push({ url, mimeType, content: files.readUrl(url) });
  };

  return {
    files,
    fileCache,
    fileSharing: { shareFile },
    pdfRenderer: { renderPdf: writeFile },
  };
};
