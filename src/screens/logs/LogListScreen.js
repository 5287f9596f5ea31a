import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import ExportListSheet from '../../components/logs/ExportListSheet';
import LogFilters from '../../components/logs/LogFilters';
import LogList from '../../components/logs/LogList';
import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { filterCodes } from '../../domain/logSearch';
import { selectSavedCodes } from '../../store/selectors';
import { loadLogs } from '../../store/thunks/logThunks';
import { formatCount } from '../../utils/formatText';

const EMPTY_FILTER = { query: '', outcome: null };

const LogListScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const openDialog = useOpenDialog();
  const status = useSelector(state => state.logs.status);
  const unreadableCount = useSelector(
    state => state.logs.unreadableCodeIds.length,
  );
  const codes = useSelector(selectSavedCodes);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const matchingCodes = useMemo(
    () => filterCodes(codes, deferredFilter),
    [codes, deferredFilter],
  );
  const retryLoading = () => dispatch(loadLogs());

  const hasReadFailure = status === 'failed' || unreadableCount > 0;
  const failureMessage =
    status === 'failed'
      ? 'Your saved codes could not be read.'
      : `${formatCount(unreadableCount, 'saved code')} could not be read.`;

  const renderWithoutCodes = () => {
    if (status === 'loading') {
      return <Skeleton label="Loading saved codes" />;
    }
    return hasReadFailure ? (
      <EmptyState
        icon="file-alert-outline"
        title={failureMessage}
        message="Nothing has been changed or deleted."
        actionLabel="Retry"
        onAction={retryLoading}
      />
    ) : (
      <EmptyState
        icon="clipboard-text-clock-outline"
        title="No saved codes yet."
        message="When you end a code, its log is saved here for review and export."
        actionLabel="Go to Code"
        onAction={() => navigation.navigate('Code')}
      />
    );
  };

  if (status === 'loading' || codes.length === 0) {
    return (
      <Screen title="Logs" subtitle="Saved codes">
        {renderWithoutCodes()}
      </Screen>
    );
  }

  const countText = formatCount(codes.length, 'saved code');
  const isFiltered = matchingCodes.length < codes.length;
  return (
    <Screen
      title="Logs"
      subtitle={
        isFiltered ? `${matchingCodes.length} of ${countText}` : countText
      }
      actions={
        <Button
          label="Export list"
          icon="export-variant"
          variant="header"
          isSmall
          disabled={matchingCodes.length === 0}
          onPress={() => openDialog(<ExportListSheet codes={matchingCodes} />)}
        />
      }
    >
      {hasReadFailure && (
        <Notice
          message={`${failureMessage} Nothing has been deleted.`}
          actionLabel="Retry"
          onAction={retryLoading}
          style={styles.notice}
        />
      )}
      <LogFilters filter={filter} onChange={setFilter} />
      {matchingCodes.length > 0 ? (
        <LogList codes={matchingCodes} />
      ) : (
        <EmptyState
          icon="magnify"
          title="No matching codes"
          message="Try part of a label, or a date such as 8 Jan."
          actionLabel="Show all codes"
          onAction={() => setFilter(EMPTY_FILTER)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});

export default LogListScreen;
