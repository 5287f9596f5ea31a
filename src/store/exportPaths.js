// Paths are relative to the cache directory.
export const EXPORTS_DIRECTORY = 'exports';
export const LIST_DIRECTORY = `${EXPORTS_DIRECTORY}/list`;

/** One directory per code, because two codes can start in the same minute. */
export const getCodeDirectory = codeId => `${EXPORTS_DIRECTORY}/${codeId}`;
