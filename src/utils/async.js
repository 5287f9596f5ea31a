/** Returns a function that runs each task after the previous one has settled. */
export const createSerialQueue = () => {
  let previousTask = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    // The caller receives the rejection through `result`.
    previousTask = result.catch(() => {});
    return result;
  };
};

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export const applyTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Not settled within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).then(() => clearTimeout(timer));
  });

/** Splits `items` into arrays of at most `batchSize`. */
export const splitIntoBatches = (items, batchSize) =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
