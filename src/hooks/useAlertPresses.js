import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { isCodeStale } from '../domain/staleCode';
import { selectActiveRecord } from '../store/selectors';
import { resumeStoredCode } from '../store/thunks/codeThunks';

/** Opens the active code when its notification is tapped. */
export const useAlertPresses = navigation => {
  const store = useStore();
  const { notificationScheduler } = useServices();

  useEffect(
    () =>
      notificationScheduler.subscribeToPresses(() => {
        navigation.navigate('Code');
        const state = store.getState();
        const record = selectActiveRecord(state);
        if (state.activeCode.isRecovered && !isCodeStale(record, Date.now())) {
          store.dispatch(resumeStoredCode(record.code.id));
        }
      }),
    [navigation, notificationScheduler, store],
  );
};
