import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

export const EventListTitle = memo(function EventListTitle() {
  return (
    <AppText role="heading" variant="title" style={styles.title}>
      Events
    </AppText>
  );
});

/** Each of `actions` is `{ label, icon, dialog }`. */
const EventListHeader = ({ title = <EventListTitle />, actions }) => {
  const openDialog = useOpenDialog();
  return (
    <>
      <Row gap={0} style={styles.row}>
        {title}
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
  row: { minHeight: 48, paddingRight: 6 },
  title: { flexGrow: 1, paddingLeft: SPACING.md },
  action: { flexShrink: 1, paddingHorizontal: 6 },
});

export default EventListHeader;
