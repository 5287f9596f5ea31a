const { readFileSync } = require('node:fs');

const { DOMParser, onWarningStopParsing } = require('@xmldom/xmldom');

/** Returns the elements named `tagName` in a file. Throws if it is not well-formed. */
const readXmlElements = (filePath, tagName = '*') => {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xmlDocument = parser.parseFromString(
    readFileSync(filePath, 'utf8'),
    'text/xml',
  );
  return Array.from(xmlDocument.getElementsByTagName(tagName));
};

module.exports = { readXmlElements };
