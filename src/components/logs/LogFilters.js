import { ScrollView, StyleSheet, View } from 'react-native';
import { Searchbar, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../config/theme';
import { OUTCOME_LABELS, OUTCOMES } from '../../constants/outcomes';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';

const SEARCH_LABEL = 'Search by label or date';
const MAX_TEXT_SCALE = 1.4;

/** Edits `filter`, which is `{ query, outcome }`. */
const LogFilters = ({ filter, onChange }) => {
  const { colors, dark, textScale } = useTheme();
  const changeQuery = query => onChange({ ...filter, query });
  const renderClearButton = () =>
    filter.query !== '' && (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => changeQuery('')}
      />
    );

  return (
    <View>
      <Searchbar
        value={filter.query}
        onChangeText={changeQuery}
        placeholder={SEARCH_LABEL}
        placeholderTextColor={colors.secondaryText}
        icon="magnify"
        role="searchbox"
        aria-label={SEARCH_LABEL}
        autoCorrect={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        allowFontScaling={false}
        right={renderClearButton}
        inputStyle={[
          styles.input,
          {
            fontSize: 16 * Math.min(textScale, MAX_TEXT_SCALE),
            color: colors.text,
          },
        ]}
        style={[styles.search, { borderColor: colors.outline }]}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...OUTCOMES].map(outcome => (
          <Chip
            key={String(outcome)}
            label={OUTCOME_LABELS[outcome] ?? 'All'}
            isSelected={outcome === filter.outcome}
            onPress={() => onChange({ ...filter, outcome })}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  search: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: { minHeight: 50 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

export default LogFilters;
