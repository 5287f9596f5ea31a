import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import DeleteLogSheet from '../../components/logs/DeleteLogSheet';
import ExportBar from '../../components/review/ExportBar';
import LabelSheet from '../../components/review/LabelSheet';
import LogReview from '../../components/review/LogReview';
import { useOpenDialog } from '../../context/DialogContext';
import { findLastEventByType } from '../../domain/events';
import { useRecord } from '../../hooks/useRecord';
import {
  selectActiveCodeId,
  selectClock24h,
  selectSavedCode,
} from '../../store/selectors';
import { loadLogEvents } from '../../store/thunks/logThunks';
import { joinParts } from '../../utils/formatText';
import { formatDate, formatShortClockTime } from '../../utils/formatTime';

const describePeriod = ({ startedAt, utcOffsetMin }, events, clock24h) => {
  const outcomeEvent = findLastEventByType(events, 'outcome');
  const times = [
    formatShortClockTime(startedAt, utcOffsetMin, clock24h),
    outcomeEvent &&
      formatShortClockTime(
        outcomeEvent.at,
        outcomeEvent.utcOffsetMin,
        clock24h,
      ),
  ];
  // Non-breaking spaces make a narrow header wrap after the date.
  const range = joinParts(times, ' to ').replace(/ /g, '\u00A0');
  return `${formatDate(startedAt, utcOffsetMin)} · ${range}`;
};

/** Loads the events of a log. It is shown until they are in the store. */
const LogLoader = ({ codeId }) => {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      dispatch(loadLogEvents(codeId)).then(isLoaded => setHasFailed(!isLoaded));
    }
  }, [codeId, dispatch, hasFailed]);

  return hasFailed ? (
    <EmptyState
      icon="file-alert-outline"
      title="This log could not be read"
      message="Its events are left as they are on this phone. Your other logs are not affected."
      actionLabel="Retry"
      onAction={() => setHasFailed(false)}
    />
  ) : (
    <Skeleton label="Loading the log" />
  );
};

const LogDetail = ({ code, onBack }) => {
  const openDialog = useOpenDialog();
  const clock24h = useSelector(selectClock24h);
  const record = useRecord(code.id);

  const actions = (
    <>
      {record?.code.status === 'saved' && (
        <IconButton
          icon="pencil-outline"
          label="Edit label"
          color="onHeader"
          onPress={() => openDialog(<LabelSheet code={code} />)}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        color="onHeader"
        onPress={() => openDialog(<DeleteLogSheet code={code} />)}
      />
    </>
  );

  return (
    <Screen
      title={code.label || 'Code log'}
      subtitle={describePeriod(code, record?.events ?? [], clock24h)}
      onBack={onBack}
      actions={actions}
      footer={record && <ExportBar codeId={code.id} />}
    >
      {record ? <LogReview record={record} /> : <LogLoader codeId={code.id} />}
    </Screen>
  );
};

const LogDetailScreen = ({ route, navigation }) => {
  const { codeId } = route.params;
  const code = useSelector(state => selectSavedCode(state, codeId));
  const isActive = useSelector(selectActiveCodeId) === codeId;

  // A code leaves the logs when it is deleted, reopened or resumed.
  useEffect(() => {
    if (code === null) {
      navigation.popToTop();
    }
    if (isActive) {
      navigation.navigate('Code');
    }
  }, [code, isActive, navigation]);

  return (
    code && <LogDetail key={codeId} code={code} onBack={navigation.goBack} />
  );
};

export default LogDetailScreen;
