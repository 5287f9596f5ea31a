import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES, RADIUS, SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { PressFilterContext } from '../../context/PressFilterContext';
import AppText from './AppText';
import ErrorText from './ErrorText';
import Row from './Row';

const COUNTER_THRESHOLD = 0.8;

const VARIANTS = {
  text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  value: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 20 },
};

/**
 * Edits a `field` from `useTextField`. Text beyond `lengthLimit` is kept and
 * counted, never cut. `children` are placed beside the input.
 */
const TextField = ({
  field,
  label,
  isLabelHidden = false,
  variant = 'text',
  suffix,
  lengthLimit = Infinity,
  children,
  ...inputProps
}) => {
  const { colors, dark, textScale } = useTheme();
  const maxScale = useContext(MaxTextScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = VARIANTS[variant];
  const scale = Math.min(textScale, maxScale);
  const focusColor = isFocused ? colors.primary : colors.outline;
  const { length } = field.text;
  const { resetFilter } = useContext(PressFilterContext);

  const changeText = text => {
    // After an edit, a second press of Save is not a double tap.
    resetFilter();
    field.changeText(text);
  };

  return (
    <View style={styles.container}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <Row style={styles.inputRow}>
        <Row
          style={[
            styles.box,
            {
              backgroundColor: colors.surface,
              borderColor: field.error ? colors.destructive : focusColor,
            },
          ]}
        >
          <TextInput
            aria-label={label}
            value={field.text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            // Autocorrection rewrites drug names and units.
            autoCorrect={false}
            autoComplete="off"
            keyboardAppearance={dark ? 'dark' : 'light'}
            allowFontScaling={false}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              { color: colors.text, fontFamily, fontSize: fontSize * scale },
            ]}
            {...inputProps}
          />
          {Boolean(suffix) && (
            <AppText variant="secondary" maxScale={1} style={styles.suffix}>
              {suffix}
            </AppText>
          )}
        </Row>
        {children}
      </Row>
      {length >= lengthLimit * COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={length > lengthLimit ? 'destructive' : 'secondaryText'}
        >
          {`${length} / ${lengthLimit}`}
        </AppText>
      )}
      <ErrorText error={field.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  inputRow: { alignItems: 'stretch' },
  box: { flex: 1, borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, maxHeight: 140, textAlignVertical: 'top' },
  suffix: { maxWidth: '45%', paddingRight: SPACING.md, textAlign: 'right' },
});

export default TextField;
