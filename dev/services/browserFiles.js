import { toByteArray } from 'base64-js';

const MIME_TYPES = {
  wav: 'audio/wav',
  pdf: 'text/html',
  csv: 'text/csv',
  txt: 'text/plain',
};

const downloadFile = (url, fileName) =>
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click();

const printHtml = url =>
  new Promise(resolve => {
    document.querySelector('iframe')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      src: url,
      hidden: true,
    });
    frame.onload = () => resolve(frame.contentWindow.print());
    document.body.append(frame);
  });

/** The cache is in memory. Sharing downloads a file, or prints the HTML of a PDF. */
export const createBrowserFileServices = () => {
  const filesByPath = new Map();

  const removePath = async removedPath => {
    for (const [path, file] of filesByPath) {
      if (path === removedPath || path.startsWith(`${removedPath}/`)) {
        URL.revokeObjectURL(file.url);
        filesByPath.delete(path);
      }
    }
  };

  const writeFile = async (path, content, encoding) => {
    await removePath(path);
    filesByPath.set(path, { content, encoding });
  };

  const getFileUrl = path => {
    const file = filesByPath.get(path);
    if (file.url === undefined) {
      const part =
        file.encoding === 'base64' ? toByteArray(file.content) : file.content;
      const type = MIME_TYPES[path.split('.').at(-1)];
      filesByPath.set(path, {
        url: URL.createObjectURL(new Blob([part], { type })),
      });
    }
    return filesByPath.get(path).url;
  };

  const moveFile = async (sourcePath, path) => {
    filesByPath.set(path, filesByPath.get(sourcePath));
    filesByPath.delete(sourcePath);
  };

  const shareFile = async (url, mimeType) => {
    const [path] = [...filesByPath].find(([, file]) => file.url === url);
    return mimeType === 'application/pdf'
      ? printHtml(url)
      : downloadFile(url, path.split('/').at(-1));
  };

  const hasFile = async path => filesByPath.has(path);

  return {
    fileCache: { getFileUrl, hasFile, moveFile, removePath, writeFile },
    fileSharing: { shareFile },
    pdfRenderer: { renderPdf: (path, html) => writeFile(path, html, 'utf8') },
  };
};
