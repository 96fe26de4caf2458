import { strFromU8, unzipSync } from 'fflate';

const XML_ENTITIES = { lt: '<', gt: '>', amp: '&', quot: '"', apos: "'" };

function findGroups(xml, pattern) {
  return [...xml.matchAll(pattern)].map((match) => match.slice(1));
}

function decodeXml([text]) {
  return text.replace(/&(\w+);/g, (_, name) => XML_ENTITIES[name]);
}

/** Returns the stored values by column letter: a string for a text cell, otherwise a number. */
function readRow(rowXml, strings) {
  const cells = findGroups(rowXml, /<c r="([A-Z]+)\d+"([^>]*)>(?:<f>[^<]*<\/f>)?<v>([^<]*)/g);
  return new Map(
    cells.map(([column, attributes, value]) => [
      column,
      attributes.includes('t="s"') ? strings[value] : Number(value),
    ]),
  );
}

/** Maps each sheet's name to its XML and its rows, as objects keyed by the header row. */
export function readWorkbook(bytes) {
  const files = unzipSync(new Uint8Array(bytes));
  const readXml = (name) => strFromU8(files[`xl/${name}.xml`]);
  const strings = findGroups(readXml('sharedStrings'), /<t\b[^>]*>([^<]*)/g).map(decodeXml);
  const names = findGroups(readXml('workbook'), /<sheet [^>]*?name="([^"]*)"/g).map(decodeXml);
  return Object.fromEntries(
    names.map((name, index) => {
      const xml = readXml(`worksheets/sheet${index + 1}`);
      const [header, ...cellRows] = findGroups(xml, /<row\b(.*?)<\/row>/g).map(([rowXml]) =>
        readRow(rowXml, strings),
      );
      const rows = cellRows.map((cells) =>
        Object.fromEntries([...cells].map(([column, value]) => [header.get(column), value])),
      );
      return [name, { xml, rows }];
    }),
  );
}
