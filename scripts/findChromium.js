const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
};

module.exports = { findChromium };
