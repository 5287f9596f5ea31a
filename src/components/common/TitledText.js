import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** A title above an optional description, filling the free width of a row. */
const TitledText = ({ title, description, titleProps, style }) => (
  <View style={[styles.container, style]}>
    <AppText variant="title" {...titleProps}>
      {title}
    </AppText>
    {Boolean(description) && (
      <AppText variant="secondary">{description}</AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default TitledText;
