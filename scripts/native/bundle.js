const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['android', 'ios'];

const runNodeScript = (scriptPath, args) =>
  execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
  });

const runReactNativeCli = args =>
  runNodeScript('node_modules/react-native/cli.js', args);

/** Makes a release bundle. Returns its path and the project-relative paths of its sources. */
const buildBundle = platform => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  return { bundlePath, sourcePaths };
};

module.exports = {
  buildBundle,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  runNodeScript,
  runReactNativeCli,
};
