import {
  encodeMetronomeTrack,
  getTrackFileName,
} from '../../domain/metronomeTrack';
import { selectSettings } from '../selectors';

const TRACK_DIRECTORY = 'metronome';

/**
 * Resolves to the URL of the track for the current settings. Writes the track
 * first if it is missing: the system can clear the cache at any time.
 */
export const prepareMetronomeTrack =
  () =>
  (_dispatch, getState, { services: { fileCache }, enqueueTrackUpdate }) =>
    enqueueTrackUpdate(async () => {
      const { metronomeSound, metronomeBpm } = selectSettings(getState());
      const path = `${TRACK_DIRECTORY}/${getTrackFileName(metronomeSound, metronomeBpm)}`;
      if (!(await fileCache.hasFile(path))) {
        await fileCache.removePath(TRACK_DIRECTORY);
        // An interrupted write must not leave a truncated file at `path`.
        const temporaryPath = `${path}.tmp`;
        const base64 = encodeMetronomeTrack(metronomeSound, metronomeBpm);
        await fileCache.writeFile(temporaryPath, base64, 'base64');
        await fileCache.moveFile(temporaryPath, path);
      }
      return fileCache.getFileUrl(path);
    });
