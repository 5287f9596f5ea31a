import { useSelector } from 'react-redux';

import Alerts from '../alerts/Alerts';
import Metronome from '../metronome/Metronome';
import ErrorBoundary from './ErrorBoundary';
import LaunchView from './LaunchView';
import RecordTicker from './RecordTicker';

/** Shows `children` once launched, beside the parts that run on every screen. */
const AppContent = ({ children }) => {
  const isLaunchComplete = useSelector(state => state.storage.isLaunchComplete);

  if (!isLaunchComplete) {
    return <LaunchView />;
  }
  return (
    <>
      <RecordTicker />
      <Metronome />
      <Alerts />
      {/* The metronome and the alerts continue if a screen fails. */}
      <ErrorBoundary>{children}</ErrorBoundary>
    </>
  );
};

export default AppContent;
