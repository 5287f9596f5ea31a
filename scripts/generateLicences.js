// Writes the licences of the typeface and of every package in the release bundles.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');

const { buildBundle, PLATFORMS } = require('./native/bundle');

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Joins the lines of each paragraph, and drops horizontal rules, so that the text wraps at any width. */
const readParagraphs = filePath =>
  readFileSync(filePath, 'utf8')
    .replace(/^-{5,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const readPackageLicence = directory => {
  const { name, license: licence } = JSON.parse(
    readFileSync(`${directory}/package.json`, 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readParagraphs(`${directory}/${fileName}`)
    : `Published by its authors under the ${licence} licence.`;
  return { name, licence, text };
};

const packageDirectories = PLATFORMS.flatMap(
  platform => buildBundle(platform).sourcePaths,
)
  .map(sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0])
  .filter(Boolean);
const licencesByName = new Map(
  [...new Set(packageDirectories)]
    .map(readPackageLicence)
    .map(entry => [entry.name, entry]),
);

const licences = [
  {
    name: 'IBM Plex Sans',
    licence: 'OFL-1.1',
    text: readParagraphs('src/assets/fonts/OFL.txt'),
  },
  {
    name: 'Material Design Icons',
    licence: 'Apache-2.0',
    text: 'Published by Pictogrammers under the Apache License, Version 2.0.',
  },
  ...[...licencesByName.keys()].sort().map(name => licencesByName.get(name)),
];
writeFileSync(
  'src/assets/licences.json',
  `${JSON.stringify(licences, null, 2)}\n`,
);
