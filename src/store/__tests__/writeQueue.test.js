import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createWriteQueue, TOMBSTONE } from '../writeQueue';

const createQueue = mode => {
  const storage = Object.assign(createFakeStorage(), { mode });
  const listeners = { onFailure: jest.fn(), onDrain: jest.fn() };
  return { storage, ...listeners, ...createWriteQueue(storage, listeners) };
};

test('resolves after the value is stored', async () => {
  const { storage, writeEntries } = createQueue('ok');

  await writeEntries({ key: 'value' });

  expect(storage.getEntries()).toEqual({ key: 'value' });
});

test('retries a rejected write every 2 seconds', async () => {
  const { storage, writeEntries } = createQueue('failing');

  await writeEntries({ key: 'value' });
  await jest.advanceTimersByTimeAsync(6000);

  expect(storage.writeCount).toBe(4);
});

test('retries with the latest value of each key', async () => {
  const { storage, writeEntries } = createQueue('failing');
  await writeEntries({ changedKey: 'old', removedKey: 'old' });
  await writeEntries({ changedKey: 'new', removedKey: TOMBSTONE });

  storage.mode = 'ok';
  await jest.advanceTimersByTimeAsync(2000);

  expect(storage.getEntries()).toEqual({ changedKey: 'new' });
});

describe('a write that does not settle', () => {
  test('releases its caller after 250 ms', async () => {
    const onResolved = jest.fn();
    createQueue('stalled').writeEntries({ key: 'value' }).then(onResolved);
    await jest.advanceTimersByTimeAsync(249);
    expect(onResolved).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);

    expect(onResolved).toHaveBeenCalled();
  });

  test('is reported after 2 seconds', async () => {
    const { onFailure, writeEntries } = createQueue('stalled');
    writeEntries({ key: 'value' });
    await jest.advanceTimersByTimeAsync(1999);
    expect(onFailure).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);

    expect(onFailure).toHaveBeenCalled();
  });

  test('cannot overwrite a later value when it completes', async () => {
    const { storage, writeEntries } = createQueue('stalled');
    writeEntries({ key: 'old' });
    await jest.advanceTimersByTimeAsync(5000);
    storage.mode = 'ok';
    await writeEntries({ key: 'new' });

    storage.completeStalledWrites();
    await jest.advanceTimersByTimeAsync(0);

    expect(storage.getEntries()).toEqual({ key: 'new' });
  });
});
