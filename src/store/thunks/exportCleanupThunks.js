import {
  EXPORTS_DIRECTORY,
  getCodeDirectory,
  LIST_DIRECTORY,
} from '../exportPaths';

/** A failure is not reported: the next launch removes every export. */
const removeCachePaths =
  paths =>
  (_dispatch, _getState, { services }) =>
    Promise.allSettled(paths.map(path => services.fileCache.removePath(path)));

export const removeAllExports = () => removeCachePaths([EXPORTS_DIRECTORY]);

export const removeCodeExports = codeId =>
  removeCachePaths([getCodeDirectory(codeId), LIST_DIRECTORY]);
