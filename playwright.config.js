const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');

const BUILD_PORT = 4183;
const DEV_PORT = 4184;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${BUILD_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'UTC',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'preview', testMatch: '*.spec.js' },
    {
      name: 'dev-server',
      testMatch: 'devServer.check.js',
      use: { baseURL: `http://localhost:${DEV_PORT}` },
    },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: ['taps.js', 'screens.js', 'memory.js', 'idleTimers.js'],
      timeout: 600_000,
    },
    { name: 'screenshots', testMatch: 'captureScreenshots.js' },
  ],
  webServer: [
    {
      command: `npm run preview -- --port ${BUILD_PORT} --strictPort`,
      port: BUILD_PORT,
    },
    {
      command: `npm run dev -- --port ${DEV_PORT} --strictPort`,
      port: DEV_PORT,
    },
  ],
});
