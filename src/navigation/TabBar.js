import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import RunningCodeBar from '../components/alerts/RunningCodeBar';
import Row from '../components/common/Row';
import SaveFailureNotice from '../components/common/SaveFailureNotice';
import { CONTENT_COLUMN } from '../config/theme';
import { MaxTextScaleContext } from '../context/MaxTextScaleContext';
import { useAlertPresses } from '../hooks/useAlertPresses';
import { selectActiveRecord } from '../store/selectors';
import TabButton from './TabButton';

const MAX_TEXT_SCALE = 1.1;

/** The tabs, below what every tab shows: a failing save and the running code. */
const TabBar = ({ state: { routes, index }, navigation, insets }) => {
  const { colors } = useTheme();
  const isCodeTab = routes[index].name === 'Code';
  const record = useSelector(state =>
    isCodeTab ? null : selectActiveRecord(state),
  );
  useAlertPresses(navigation);

  const selectTab = route => {
    // A focused stack answers this event by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== routes[index]) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE}>
      <SaveFailureNotice isCodeTab={isCodeTab} />
      {record && (
        <RunningCodeBar
          record={record}
          onPress={() => navigation.navigate('Code')}
        />
      )}
      <View
        style={{ backgroundColor: colors.header, paddingBottom: insets.bottom }}
      >
        <Row role="tablist" gap={0} style={CONTENT_COLUMN}>
          {routes.map(route => (
            <TabButton
              key={route.key}
              name={route.name}
              isSelected={route === routes[index]}
              onPress={() => selectTab(route)}
            />
          ))}
        </Row>
      </View>
    </MaxTextScaleContext>
  );
};

export default TabBar;
