const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 0 },
};
const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const TABLET = {
  viewport: { width: 820, height: 1180 },
  insets: { top: 24, bottom: 20 },
};

const DEVICES = {
  '360x640': SMALL_PHONE,
  '390x844': PHONE,
  '820x1180': TABLET,
  '360x640-largest': {
    ...SMALL_PHONE,
    // With Android's three-button navigation bar.
    insets: { top: 24, bottom: 48 },
    hasLongNames: true,
    settings: { textScale: 1.3, clock24h: false },
  },
};

export const VARIANTS = Object.fromEntries(
  Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    ['light', 'dark'].map(colorScheme => [
      `${deviceName}-${colorScheme}`,
      { ...device, colorScheme },
    ]),
  ),
);

export const applyVariant = async (page, { viewport, colorScheme, insets }) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
};
