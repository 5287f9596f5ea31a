import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCurrentDialog } from '../../context/DialogContext';
import { formatCodeStart } from '../../domain/code';
import { selectClock24h } from '../../store/selectors';
import { exportCodeList } from '../../store/thunks/exportThunks';
import { formatCount } from '../../utils/formatText';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Sheet from '../dialogs/Sheet';
import { EXPORT_FAILURE_MESSAGES } from './exportMessages';

const MAX_NAMED_RECORD_COUNT = 20;

const UnreadableRecords = ({ unreadableCodes, unreadableCodeIds }) => {
  const clock24h = useSelector(selectClock24h);
  const names = [
    ...unreadableCodes.map(code => formatCodeStart(code, clock24h)),
    ...unreadableCodeIds.map(codeId => `Record ${codeId}`),
  ];
  return names.length === 0 ? null : (
    <>
      <Notice
        message={`${formatCount(names.length, 'log')} could not be read, as marked in the file:`}
      />
      <AppText>{names.slice(0, MAX_NAMED_RECORD_COUNT).join('\n')}</AppText>
    </>
  );
};

/** Exports `codes` while it is open. It closes itself if there is nothing to report. */
const ExportListSheet = ({ codes }) => {
  const dispatch = useDispatch();
  const { closeDialog } = useCurrentDialog();
  const [doneCount, setDoneCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const options = { onProgress: setDoneCount, signal: controller.signal };
    dispatch(exportCodeList(codes, options)).then(exportResult => {
      const { status, unreadableCodes, unreadableCodeIds } = exportResult;
      if (
        status === 'shared' &&
        unreadableCodes.length + unreadableCodeIds.length === 0
      ) {
        closeDialog();
      } else {
        setResult(exportResult);
      }
    });
    return () => controller.abort();
  }, [closeDialog, codes, dispatch]);

  const failureMessage = EXPORT_FAILURE_MESSAGES[result?.status];
  return (
    <Sheet
      title="Export list"
      subtitle={`${doneCount} of ${formatCount(codes.length, 'code')}`}
      buttons={[
        {
          label: result ? 'Done' : 'Cancel',
          variant: 'outlined',
          onPress: closeDialog,
        },
      ]}
    >
      <ProgressBar
        label="Export progress"
        progress={doneCount / codes.length}
      />
      {failureMessage && <Notice message={failureMessage} />}
      {result && <UnreadableRecords {...result} />}
    </Sheet>
  );
};

export default ExportListSheet;
