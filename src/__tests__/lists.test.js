import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  relaunchApp,
  renderApp,
  renderLiveCode,
  typeText,
} from '../../test/renderApp';

const renderLists = async options => {
  const services = await renderApp(options);
  await openTab('lists');
  return services;
};

test('keeps an added item across a relaunch', async () => {
  const services = await renderLists();
  typeText('Torsades', 'list-item-input');
  await pressButtons('Add');

  await relaunchApp(services);
  await openTab('lists');

  expect(listRowTexts('list-item-row').at(-1)).toBe('Torsades');
});

test.each([
  [['Move up'], ['pVT', 'VF', 'PEA']],
  [['Move down'], ['VF', 'PEA', 'pVT']],
  [
    ['Delete', 'Delete'],
    ['VF', 'PEA', 'Asystole'],
  ],
  [
    ['Delete', 'Delete', 'Restore defaults', 'Restore'],
    ['VF', 'pVT', 'PEA'],
  ],
])('applies %j to the second item', async (buttonNames, expectedNames) => {
  await renderLists();

  await pressButtons('More actions for pVT', ...buttonNames);

  expect(listRowTexts('list-item-row').slice(0, 3)).toEqual(expectedNames);
});

test('keeps typed text when another list is selected', async () => {
  await renderLists();
  typeText('Naloxone', 'list-item-input');

  await pressElement(screen.getByRole('radio', { name: 'Medications' }));

  expect(screen.getByTestId('list-item-input')).toHaveDisplayValue('Naloxone');
});

test('a hidden rhythm gives its one-tap chip to the next one', async () => {
  await renderLiveCode();
  await openTab('lists');

  await pressButtons('Hide VF');
  await openTab('code');

  expect(screen.queryByText('VF')).not.toBeOnTheScreen();
  expect(getButton('Sinus')).toBeOnTheScreen();
});

test('a rename does not alter a logged event', async () => {
  await renderLiveCode({
    steps: [[0, 'rhythm', { label: 'VF' }]],
    offset: 30,
  });
  await openTab('lists');
  await pressButtons('More actions for VF', 'Rename');
  typeText('Coarse VF');
  await pressButtons('Save');

  await openTab('code');
  await pressButtons('Coarse VF');

  expect(listRowTexts('event-row')).toEqual([
    '00:30 Coarse VF Undo 10',
    '00:00 VF 14:02:00',
  ]);
});

describe('an added dose preset', () => {
  const openPickerWithPreset = async () => {
    await renderLiveCode();
    await openTab('lists');
    await pressElement(screen.getByRole('radio', { name: 'Medications' }));
    await pressButtons('Amiodarone');
    fireEvent.changeText(screen.getByLabelText('Dose 3'), '5 mg/kg');
    await pressButtons('Save');

    await openTab('code');
    await pressButtons('Medication');
  };

  test('is offered in the picker', async () => {
    await openPickerWithPreset();

    expect(getButton('Amiodarone 5 mg/kg')).toBeOnTheScreen();
  });

  test('limits the adult dose label to the default presets', async () => {
    await openPickerWithPreset();

    expect(
      screen.getByText(/^Default doses are adult doses/),
    ).toBeOnTheScreen();
  });
});
