import { useNavigation } from '@react-navigation/native';

import {
  endCode,
  endCodeAtLastEvent,
} from '../../domain/commands/lifecycleCommands';
import OutcomeSheet from './OutcomeSheet';

const EndCodeSheet = ({ codeId, isAtLastEvent = false }) => {
  const navigation = useNavigation();
  const openLog = () =>
    navigation.navigate('Logs', {
      screen: 'LogDetail',
      params: { codeId },
      // Keeps the list beneath, so that Back leads to it.
      initial: false,
    });

  return (
    <OutcomeSheet
      title={isAtLastEvent ? 'End at last event' : 'End code'}
      subtitle="Choose the outcome to save this log"
      codeId={codeId}
      command={isAtLastEvent ? endCodeAtLastEvent : endCode}
      onSaved={openLog}
    />
  );
};

export default EndCodeSheet;
