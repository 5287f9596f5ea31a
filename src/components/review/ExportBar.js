import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { useFillStyle } from '../../hooks/useFillStyle';
import { exportCode } from '../../store/thunks/exportThunks';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Row from '../common/Row';
import { EXPORT_FAILURE_MESSAGES } from '../logs/exportMessages';

const FORMATS = ['csv', 'txt', 'pdf'];
const MAX_TEXT_SCALE = 1.2;

const ExportBar = ({ codeId }) => {
  const dispatch = useDispatch();
  const fillStyle = useFillStyle('surface', 'divider');
  const [busyFormat, setBusyFormat] = useState(null);
  const [status, setStatus] = useState(null);
  const failureMessage = EXPORT_FAILURE_MESSAGES[status];

  const runExport = async format => {
    setStatus(null);
    setBusyFormat(format);
    setStatus(await dispatch(exportCode(codeId, format)));
    setBusyFormat(null);
  };

  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE}>
      <View style={[styles.bar, fillStyle]}>
        <View style={styles.content}>
          {failureMessage && (
            <Notice
              message={failureMessage}
              onDismiss={() => setStatus(null)}
            />
          )}
          <Row>
            {FORMATS.map(format => (
              <Button
                key={format}
                label={`${format === busyFormat ? '' : 'Export '}${format.toUpperCase()}`}
                variant="tonal"
                isSmall
                isBusy={format === busyFormat}
                disabled={busyFormat !== null}
                onPress={() => runExport(format)}
                style={styles.button}
              />
            ))}
          </Row>
        </View>
      </View>
    </MaxTextScaleContext>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});

export default ExportBar;
