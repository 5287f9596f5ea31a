import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from '../../src/constants/limits';
import { DEFAULT_LIST_ITEMS } from '../../src/domain/lists';
import { buildEntries, getTimeMs } from '../../test/builders';
import { launchApp } from '../support/app';
import { CODE_SCENES } from './codeScenes';
import { LOG_SCENES } from './logScenes';
import { PREFERENCE_SCENES } from './preferenceScenes';
import { applyVariant } from './variants';

/**
 * A scene is one state of the app: what is stored (`records`, `settings`,
 * `listItems`, raw `entries`), the `offset` of the clock, and the taps in `open`.
 */
export const SCENES = { ...CODE_SCENES, ...LOG_SCENES, ...PREFERENCE_SCENES };

const ANIMATION_WAIT_MS = 450;
const PADDING_TEXT = ' with a prolonged local description';

const padName = name => name.padEnd(MAX_NAME_LENGTH, PADDING_TEXT).trim();

const padRecordNames = ({ code, events }) => ({
  code: {
    ...code,
    label: code.label && code.label.padEnd(MAX_LABEL_LENGTH, PADDING_TEXT),
  },
  events: events.map(event =>
    DEFAULT_LIST_ITEMS.some(item => item.name === event.label)
      ? { ...event, label: padName(event.label) }
      : event,
  ),
});

const buildSceneEntries = (scene, variant) => {
  const { records = [], listItems = DEFAULT_LIST_ITEMS } = scene;
  const settings = { ...scene.settings, ...variant.settings };
  const storedValues = variant.hasLongNames
    ? {
        records: records.map(padRecordNames),
        listItems: listItems.map(item => ({
          ...item,
          name: padName(item.name),
        })),
      }
    : { records, listItems };
  return { ...buildEntries({ ...storedValues, settings }), ...scene.entries };
};

export const openScene = async (page, scene, variant) => {
  await applyVariant(page, variant);
  await page.addInitScript(
    value => Object.defineProperty(Notification, 'permission', { value }),
    scene.notificationPermission ?? 'granted',
  );
  if (scene.initScript) {
    await page.addInitScript(scene.initScript);
  }

  await launchApp(page, {
    entries: buildSceneEntries(scene, variant),
    nowMs: getTimeMs(scene.offset ?? '20:00'),
  });
  await page.evaluate(() => document.fonts.ready);
  await scene.open?.(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
};
