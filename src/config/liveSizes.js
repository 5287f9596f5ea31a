// The dimensions of the live screen. `sheetTop` is the height of the header and
// the CPR timer, which no sheet covers.

const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;
/** From this width the feed is beside the controls. */
export const MIN_WIDE_WIDTH = 700;
const MIN_LANDSCAPE_TABLET_WIDTH = 900;
const MIN_PORTRAIT_TABLET_HEIGHT = 970;
const FULL_FONT_SIZE_WIDTH = 820;
const MAX_EXTRA_BUTTON_HEIGHT = 80;

export const COMPACT_SIZES = {
  gap: 6,
  cardPadding: 4,
  cardSidePadding: 8,
  headerPadding: 8,
  maxTextScale: 1.05,
  elapsedFontSize: 32,
  cprFontSize: 44,
  timerFontSize: 28,
  buttonFontSize: 16,
  labelFontSize: 13,
  iconSize: 22,
  actionFontSize: 12,
  cprButtonWidth: 120,
  cprButtonHeight: 64,
  restartButtonWidth: 54,
  treatmentButtonHeight: 56,
  chipHeight: 48,
  actionHeight: 48,
  sheetTop: 140,
};

const REGULAR_SIZES = {
  gap: 8,
  cardPadding: 8,
  cardSidePadding: 8,
  headerPadding: 12,
  maxTextScale: 1.1,
  elapsedFontSize: 36,
  cprFontSize: 52,
  timerFontSize: 32,
  buttonFontSize: 16,
  labelFontSize: 13,
  iconSize: 22,
  actionFontSize: 13,
  cprButtonWidth: 126,
  cprButtonHeight: 76,
  restartButtonWidth: 54,
  treatmentButtonHeight: 58,
  chipHeight: 48,
  actionHeight: 58,
  sheetTop: 170,
};

const TABLET_SIZES = {
  gap: 8,
  cardPadding: 10,
  cardSidePadding: 12,
  headerPadding: 14,
  maxTextScale: 1.05,
  elapsedFontSize: 52,
  labelFontSize: 16,
  iconSize: 28,
  chipHeight: 56,
};

/** Divides `surplusHeight` among `rowCount` rows of buttons. */
const getExtraButtonHeight = (surplusHeight, rowCount) =>
  Math.min(MAX_EXTRA_BUTTON_HEIGHT, Math.floor(surplusHeight / rowCount));

const getLandscapeTabletSizes = (width, safeHeight) => {
  const extraHeight = getExtraButtonHeight(safeHeight - MIN_REGULAR_HEIGHT, 3);
  return {
    ...TABLET_SIZES,
    cprFontSize: 68,
    timerFontSize: 40,
    buttonFontSize: 20,
    actionFontSize: 15,
    cprButtonWidth: width / 6,
    cprButtonHeight: 96 + extraHeight,
    restartButtonWidth: width / 13,
    treatmentButtonHeight: 72 + extraHeight,
    actionHeight: 68 + extraHeight,
    sheetTop: 215 + extraHeight,
  };
};

/** Each timer has a row of its own. */
const getPortraitTabletSizes = (width, safeHeight) => {
  const extraHeight = getExtraButtonHeight(
    safeHeight - MIN_PORTRAIT_TABLET_HEIGHT,
    4,
  );
  const fontScale = Math.min(1, width / FULL_FONT_SIZE_WIDTH);
  return {
    ...TABLET_SIZES,
    isStacked: true,
    cprFontSize: 100 * fontScale,
    timerFontSize: 56 * fontScale,
    buttonFontSize: 22,
    actionFontSize: 14 * fontScale,
    cprButtonWidth: '68%',
    cprButtonHeight: 78 + extraHeight,
    restartButtonWidth: '30%',
    treatmentButtonHeight: 58 + extraHeight,
    actionHeight: 58 + extraHeight,
    sheetTop: 250,
  };
};

/** `safeHeight` is the height of the window without its safe area insets. */
export const getLiveSizes = (width, safeHeight) => {
  if (width < MIN_REGULAR_WIDTH || safeHeight < MIN_REGULAR_HEIGHT) {
    return COMPACT_SIZES;
  }
  if (width < MIN_WIDE_WIDTH) {
    return REGULAR_SIZES;
  }
  if (safeHeight >= Math.max(width, MIN_PORTRAIT_TABLET_HEIGHT)) {
    return getPortraitTabletSizes(width, safeHeight);
  }
  // Beside the feed, a narrower window leaves the controls the width of a small phone.
  return width >= MIN_LANDSCAPE_TABLET_WIDTH
    ? getLandscapeTabletSizes(width, safeHeight)
    : COMPACT_SIZES;
};
