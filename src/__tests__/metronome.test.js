import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  relaunchApp,
  renderApp,
  renderLiveCode,
} from '../../test/renderApp';

const SILENT_MODE_MESSAGE = 'Metronome muted by silent mode.';

const toggleMetronome = async () => {
  await advanceTime(1000);
  await pressElement(screen.getByTestId('metronome-toggle'));
};

const startMetronome = async options => {
  const services = await renderLiveCode({
    steps: [[0, 'cpr_start']],
    ...options,
  });
  await toggleMetronome();
  return services;
};

const reportSoundState = async ({ audio }, soundState) => {
  act(() =>
    audio.reportSoundState({
      isSilentMode: false,
      isVolumeZero: false,
      ...soundState,
    }),
  );
  await advanceTime(0);
};

test('the track is prepared after launch, before any code', async () => {
  const { files } = await renderApp();

  expect([...files.contents.keys()]).toEqual(['metronome/click_110.wav']);
});

describe('after a change of rate and sound on another tab', () => {
  const changeTrack = async () => {
    const services = await startMetronome();
    await openTab('settings');

    await pressButtons('Increase Rate');
    await pressElement(screen.getByRole('radio', { name: 'Beep' }));
    await advanceTime(1000);

    return services;
  };

  test('the new track plays', async () => {
    const { audio } = await changeTrack();

    expect(audio.playerProps.url).toBe('file:///cache/metronome/beep_111.wav');
  });

  test('the old track is deleted', async () => {
    const { files } = await changeTrack();

    expect([...files.contents.keys()]).toEqual(['metronome/beep_111.wav']);
  });
});

test.each([[['End code', 'Terminated']], [['Dismiss', 'Discard']], [['ROSC']]])(
  'stops after %j',
  async buttonNames => {
    const { audio } = await startMetronome();

    await pressButtons(...buttonNames);

    expect(audio.playerProps).toBeNull();
  },
);

test.each(['Re-arrest', 'Undo 10'])(
  'plays again after ROSC and %s',
  async buttonName => {
    const { audio } = await startMetronome();

    await pressButtons('ROSC', buttonName);

    expect(audio.playerProps.url).toBe('file:///cache/metronome/click_110.wav');
  },
);

test('stops when the code becomes stale', async () => {
  const { audio } = await startMetronome({ offset: '119:58' });

  await advanceTime(2000);

  expect(audio.playerProps).toBeNull();
});

test('writes the track again after the cache was cleared', async () => {
  const { audio, files } = await renderLiveCode();
  files.contents.clear();

  await toggleMetronome();

  expect(atob(files.readUrl(audio.playerProps.url).slice(0, 8))).toMatch(
    /^RIFF/,
  );
});

test('a pause from the media notification turns the toggle off', async () => {
  const { audio } = await startMetronome();

  act(() => audio.playerProps.onUserPause());

  expect(screen.getByTestId('metronome-toggle')).not.toBeChecked();
});

describe('the visual pulse', () => {
  test('appears after a playback error, which Android follows with a pause', async () => {
    const { audio } = await startMetronome();

    act(() => {
      audio.playerProps.onError();
      audio.playerProps.onUserPause();
    });

    expect(listRowTexts('visual-pulse')).toEqual(['Audio unavailable.']);
  });

  test('appears when playback never starts', async () => {
    await startMetronome({
      configureServices: ({ audio }) => (audio.canPlay = false),
    });

    await advanceTime(3000);

    expect(screen.getByTestId('visual-pulse')).toBeOnTheScreen();
  });

  test('appears when the track cannot be written', async () => {
    await startMetronome({
      configureServices: ({ files }) => (files.isDiskFull = true),
    });

    expect(screen.getByTestId('visual-pulse')).toBeOnTheScreen();
  });

  test('lasts for a phone call, after which sound resumes', async () => {
    const { audio } = await startMetronome();
    audio.canPlay = false;
    act(() => audio.playerProps.onInterruption());
    await advanceTime(30_000);
    expect(screen.getByTestId('visual-pulse')).toBeOnTheScreen();

    audio.canPlay = true;
    await advanceTime(6000);

    expect(screen.queryByTestId('visual-pulse')).not.toBeOnTheScreen();
  });

  test('does not appear at the loop seam', async () => {
    const { audio } = await startMetronome();

    act(() => audio.playerProps.onInterruption());
    await advanceTime(200);

    expect(screen.queryByTestId('visual-pulse')).not.toBeOnTheScreen();
  });
});

describe('in silent mode', () => {
  const startInSilentMode = async () => {
    const services = await startMetronome();
    await reportSoundState(services, { isSilentMode: true });
    return services;
  };

  test('it is muted', async () => {
    const { audio } = await startInSilentMode();

    expect(audio.playerProps.isMuted).toBe(true);
  });

  test('a warning is shown', async () => {
    await startInSilentMode();

    expect(screen.getByText(SILENT_MODE_MESSAGE)).toBeOnTheScreen();
  });

  test('"Play anyway" unmutes it', async () => {
    const { audio } = await startInSilentMode();

    await pressButtons('Play anyway');

    expect(audio.playerProps.isMuted).toBe(false);
  });

  test('a second start gives no second warning', async () => {
    await startInSilentMode();

    await toggleMetronome();
    await toggleMetronome();

    expect(screen.queryByText(SILENT_MODE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('a restart of the app gives no second warning', async () => {
    const services = await relaunchApp(await startInSilentMode());
    await pressButtons('Resume recovered code');

    await toggleMetronome();
    await reportSoundState(services, { isSilentMode: true });

    expect(screen.queryByText(SILENT_MODE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('the next code warns again', async () => {
    await startInSilentMode();

    await pressButtons('Dismiss', 'Discard', 'Start code');
    await toggleMetronome();

    expect(screen.getByText(SILENT_MODE_MESSAGE)).toBeOnTheScreen();
  });
});

test('zero volume gives a warning', async () => {
  const services = await startMetronome();

  await reportSoundState(services, { isVolumeZero: true });

  expect(screen.getByText(/The volume is at zero/)).toBeOnTheScreen();
});

test('zero volume does not mute the player', async () => {
  const services = await startMetronome();

  await reportSoundState(services, { isVolumeZero: true });

  expect(services.audio.playerProps.isMuted).toBe(false);
});

test('Test in Settings plays a few beats and stops', async () => {
  const { audio } = await renderApp();
  await openTab('settings');
  await pressButtons('Test');
  expect(audio.playerProps.url).toBe('file:///cache/metronome/click_110.wav');

  await advanceTime(2000);

  expect(audio.playerProps).toBeNull();
});
