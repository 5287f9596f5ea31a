import { openTab, tapButton } from '../support/app';
import { buildLiveScene, createTapSequence } from './sceneData';

const buildTabScene = (tabName, ...buttonNames) => ({
  open: async page => {
    await openTab(page, tabName);
    await createTapSequence(...buttonNames)(page);
  },
});

const openMedications = async page => {
  await openTab(page, 'lists');
  await page.getByRole('radio', { name: 'Medications' }).tap();
};

export const PREFERENCE_SCENES = {
  'lists-during-code': buildLiveScene('05:21', {
    open: async page => {
      await openMedications(page);
      await tapButton(page, /^Hide Lidocaine/);
    },
  }),
  'lists-empty': { ...buildTabScene('lists'), listItems: [] },
  'lists-name-refused': {
    open: async page => {
      await openTab(page, 'lists');
      await page
        .getByTestId('list-item-input')
        .fill('Accelerated idioventricular rhythm with a pulse');
      await tapButton(page, 'Add');
    },
  },
  'sheet-item-menu': buildTabScene('lists', /^More actions for VF/),
  'sheet-rename-item': buildTabScene('lists', /^VF/),
  'sheet-edit-medication': {
    open: async page => {
      await openMedications(page);
      await tapButton(page, /^Amiodarone/);
    },
  },
  'sheet-restore-defaults': buildTabScene('lists', 'Restore defaults'),
  settings: buildTabScene('settings'),
  'settings-bottom-during-alarm': buildLiveScene('06:50', {
    open: async page => {
      await openTab(page, 'settings');
      await page.getByText('Version').scrollIntoViewIfNeeded();
    },
  }),
  'sheet-locked-alerts': {
    ...buildTabScene('settings', /^Alerts when locked/),
    notificationPermission: 'denied',
  },
  'sheet-appearance': buildTabScene('settings', /^Appearance/),
  'sheet-text-size': buildTabScene('settings', /^Text size/),
  'sheet-shock-energies': buildTabScene('settings', /^Shock energies/),
  'sheet-epinephrine-dose': buildTabScene('settings', /^Epinephrine dose/),
  about: buildTabScene('settings', /^About Pulsemark/),
  licences: buildTabScene('settings', 'Licences'),
  'sheet-licence': buildTabScene('settings', 'Licences', /^IBM Plex Sans/),
};
