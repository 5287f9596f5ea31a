const CONFIRMATION_TIMEOUT_MS = 250;
const STALL_TIMEOUT_MS = 2000;
const RETRY_DELAY_MS = 2000;

/** The value that removes its key. */
export const TOMBSTONE = null;

const writeBatch = async (storage, batch) => {
  const removals = batch.filter(([, value]) => value === TOMBSTONE);
  const updates = batch.filter(([, value]) => value !== TOMBSTONE);
  // Removals go first: on a full disk they free space for the updates.
  if (removals.length > 0) {
    await storage.multiRemove(removals.map(([key]) => key));
  }
  if (updates.length > 0) {
    await storage.multiSet(Object.fromEntries(updates));
  }
};

/**
 * Holds the latest unconfirmed value of each key, with one batch in flight.
 * Calls `onFailure` when a batch is rejected or stalls, and `onDrain` when every
 * value is confirmed.
 */
export const createWriteQueue = (storage, { onFailure, onDrain }) => {
  const pendingValues = new Map();
  const waitResolvers = new Set();
  let isWriting = false;
  let isFailing = false;

  const resolveWaits = () => waitResolvers.forEach(resolve => resolve());

  const reportFailure = () => {
    isFailing = true;
    onFailure();
    resolveWaits();
  };

  const reportDrain = () => {
    isWriting = false;
    isFailing = false;
    onDrain();
    resolveWaits();
  };

  const writePendingValues = async () => {
    const batch = [...pendingValues];
    const stallTimer = setTimeout(reportFailure, STALL_TIMEOUT_MS);
    try {
      await writeBatch(storage, batch);
    } catch {
      reportFailure();
      setTimeout(writePendingValues, RETRY_DELAY_MS);
      return;
    } finally {
      clearTimeout(stallTimer);
    }

    batch
      .filter(([key, value]) => pendingValues.get(key) === value)
      .forEach(([key]) => pendingValues.delete(key));
    if (pendingValues.size > 0) {
      writePendingValues();
    } else {
      reportDrain();
    }
  };

  const waitForResult = () =>
    new Promise(resolve => {
      const resolveWait = () => {
        clearTimeout(timer);
        waitResolvers.delete(resolveWait);
        resolve();
      };
      const timer = setTimeout(resolveWait, CONFIRMATION_TIMEOUT_MS);
      waitResolvers.add(resolveWait);
    });

  return {
    /**
     * Queues `entries` (key to string or TOMBSTONE). Resolves when they are
     * confirmed, when storage is failing, or after 250 ms. Never rejects.
     */
    async writeEntries(entries) {
      Object.entries(entries).forEach(([key, value]) =>
        pendingValues.set(key, value),
      );
      if (!isWriting) {
        isWriting = true;
        writePendingValues();
      }
      if (!isFailing) {
        await waitForResult();
      }
    },

    hasPendingValues: () => pendingValues.size > 0,
  };
};
