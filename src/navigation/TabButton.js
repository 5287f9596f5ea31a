import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { useWindowLayout } from '../hooks/useWindowLayout';

const TAB_ICONS = {
  Code: 'heart-pulse',
  Logs: 'clipboard-text-clock-outline',
  Lists: 'format-list-bulleted',
  Settings: 'cog-outline',
};

const TabButton = ({ name, isSelected, onPress }) => {
  const { colors } = useTheme();
  const { isCompact } = useWindowLayout();
  const color = isSelected ? 'onHeader' : 'inactiveTab';
  const backgroundColor = isSelected ? colors.activeTab : colors.transparent;

  return (
    <Touchable
      testID={`tab-${name.toLowerCase()}`}
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      repeatWindowMs={0}
      onPress={onPress}
      style={[styles.tab, isCompact && styles.compactTab]}
    >
      <View collapsable={false} style={[styles.indicator, { backgroundColor }]}>
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
      </View>
      <AppText size={12} weight={isSelected ? 'bold' : 'medium'} color={color}>
        {name}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', height: 58 },
  compactTab: { height: 52 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 28,
    borderRadius: 14,
  },
});

export default TabButton;
