import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { WindowSizeContext } from '../../context/WindowSizeContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Row from '../common/Row';

const MIN_WIDTH_WITH_ICONS = 360;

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
  const hasIcons = useContext(WindowSizeContext).width >= MIN_WIDTH_WITH_ICONS;
  return (
    <>
      <Row gap={0} style={styles.row}>
        {title}
        {actions.map(({ label, icon, dialog }) => (
          <Button
            key={label}
            label={label}
            icon={hasIcons ? icon : undefined}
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
