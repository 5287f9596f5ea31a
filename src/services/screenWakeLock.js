import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const screenWakeLock = {
  acquireLock: activateKeepAwake,
  releaseLock: deactivateKeepAwake,
};
