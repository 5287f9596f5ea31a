import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

/** Each of `actions` is `{ label, icon, dialog }`. */
const EventListHeader = ({ actions }) => {
  const openDialog = useOpenDialog();
  return (
    <>
      <Row gap={0} style={styles.row}>
        <AppText role="heading" variant="title" style={styles.title}>
          Events
        </AppText>
        {actions.map(({ label, icon, dialog }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="text"
            isSmall
            onPress={() => openDialog(dialog)}
            style={styles.action}
          />
        ))}
      </Row>
      <Divider bold />
    </>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingLeft: SPACING.md, paddingRight: 6 },
  title: { flexGrow: 1 },
  action: { flexShrink: 1, paddingHorizontal: 6 },
});

export default EventListHeader;
