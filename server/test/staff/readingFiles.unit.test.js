import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {readPeople} from '../../src/staff/import/people';
import {readStaffFile} from '../../src/staff/import/readStaffFile';
import {readTable} from '../../src/staff/import/table';
import {csv, xlsx} from './staffFiles';

const read = async (bytes) => readPeople(await readTable(await bytes), 'SE');
const one = async (...lines) => (await read(csv(...lines)))[0];

async function withSheetXml(rows, change) {
  const parts = unzipSync(await xlsx(rows));
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(change(strFromU8(parts[sheet])));
  return Buffer.from(zipSync(parts, {level: 1}));
}

describe('names', () => {
  test.each([
    ['Anna Maria Berg', 'Anna Maria', 'Berg'],
    ['Jan van der Berg', 'Jan', 'van der Berg'],
    ['van der Berg, Jan', 'Jan', 'van der Berg'],
    ['John Smith, Jr.', 'John', 'Smith Jr.'],
    ['John Smith III', 'John', 'Smith III'],
    ['  A\u030asa \u00a0Öberg ', 'Åsa', 'Öberg'],
  ])('%s', async (name, firstName, lastName) => {
    expect(await one('Name', name)).toMatchObject({
      firstName,
      lastName,
      fault: undefined,
    });
  });

  test('a whole name beside the first name is not doubled', async () => {
    expect(await one('Name;First name', 'Åsa Öberg;Åsa')).toMatchObject({
      firstName: 'Åsa',
      lastName: 'Öberg',
    });
  });

  test.each(['Reception', 'Total: 12', '# exported today', 'a b@example.com'])(
    '%s is nobody',
    async (name) => {
      expect((await one('Name', name)).fault.cause).toBe('no_name');
    },
  );

  test('a letter lost in saving is not imported', async () => {
    expect((await one('Name', '\ufffdsa Öberg')).fault.cause).toBe('bad_value');
  });
});

describe('the Hidden column', () => {
  test.each([
    ['Hidden', 'yes', true],
    ['Hidden?', 'X', true],
    ['Hidden (yes/no)', 'TRUE', true],
    ['Dold i kiosken', 'SANT', true],
    ['Piilotettu', 'Kyllä', true],
    ['Hidden', 'Nej', false],
    ['Hidden', '', undefined],
    ['Visible', 'no', true],
    ['Visible', '', true],
    ['Visible', 'yes', false],
  ])('%s: %j', async (heading, cell, hidden) => {
    expect(await one(`Name;${heading}`, `Sara Lind;${cell}`)).toMatchObject({
      hidden,
      fault: undefined,
    });
  });

  test.each(['maybe', '?', '-', 'N/A', '✓', '#REF!'])(
    '%s skips the row',
    async (value) => {
      expect((await one('Name;Hidden', `Sara Lind;${value}`)).fault).toEqual({
        cause: 'bad_value',
        value,
      });
    },
  );

  test("a formula's error is not an empty cell", async () => {
    const file = withSheetXml(
      [
        ['Name', 'Hidden'],
        ['Sara Lind', true],
      ],
      (xml) =>
        xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#N/A</v></c>'),
    );
    expect((await read(file))[0].fault).toEqual({
      cause: 'bad_value',
      value: '#N/A',
    });
  });
});

describe('cells', () => {
  test("a workbook's numbers and booleans are read, in the rows that it shows", async () => {
    const file = xlsx([
      ['Staff'],
      [],
      ['Name', 'Mobile', 'Hidden'],
      ['Åsa Öberg', 46701740605, true],
    ]);
    expect(await read(file)).toMatchObject([
      {row: 4, phone: '+46701740605', hidden: true},
    ]);
  });

  test.each([
    'ASA@Example.com ',
    'mailto:asa@example.com',
    'Åsa <asa@example.com>',
  ])('address %s', async (cell) => {
    expect((await one('Name;E-mail', `Åsa Öberg;${cell}`)).email).toBe(
      'asa@example.com',
    );
  });

  test('two addresses in a cell are not chosen between', async () => {
    const person = await one(
      'Name;E-mail',
      'Åsa Öberg;a@example.com, b@example.com',
    );
    expect(person.fault.cause).toBe('bad_email');
  });

  test('the other phone stands in for a missing mobile only when it is one', async () => {
    const file = csv(
      'Name;Phone;Mobile',
      'Al Ek;070-174 06 05;',
      'Bo Ek;08-465 004 00;-',
    );
    expect((await read(file)).map(({phone}) => phone)).toEqual([
      '+46701740605',
      null,
    ]);
  });

  test('cells pushed out of their columns skip the row', async () => {
    const person = await one(
      'First name,Last name,Department',
      'John,Smith, Jr.,Sales',
    );
    expect(person.fault).toEqual({cause: 'bad_value', value: 'Sales'});
  });

  test('headings repeated further down are nobody', async () => {
    expect(
      await read(csv('Full name', 'Al Ek', 'Full name', 'Bo Ek')),
    ).toHaveLength(2);
  });

  test('the staff are found on any sheet', async () => {
    const file = xlsx(
      [['Name'], ['Human Resources']],
      [
        ['Name', 'Email'],
        ['Al Ek', 'al@example.com'],
      ],
    );
    expect(await read(file)).toMatchObject([{firstName: 'Al'}]);
  });
});

describe('files that are refused', () => {
  const people = [
    ['Name', 'Email'],
    ['Al Ek', 'al@example.com'],
  ];

  test.each([
    ['not_a_table', 'an empty file', () => csv('')],
    [
      'not_a_table',
      'an old .xls',
      () => Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex'),
    ],
    [
      'not_a_table',
      'another kind of archive',
      () => Buffer.from(zipSync({'a.xml': strToU8('<a/>')})),
    ],
    [
      'not_a_table',
      'half a workbook',
      async () => (await xlsx(people)).subarray(0, 900),
    ],
    ['no_name_column', 'no headings', () => csv('Åsa;Öberg')],
    [
      'broken_quotes',
      'an open quote',
      () => csv('Name;Note', 'Al Ek;"big', 'Bo Ek;'),
    ],
    [
      'repeated_column',
      'two Hidden columns',
      () => csv('Name;Hidden;Hidden', 'Al Ek;no;yes'),
    ],
    ['several_sheets', 'two sheets of people', () => xlsx(people, people)],
    [
      'too_many_rows',
      '20,001 rows',
      () => csv('Name', 'Al Ek\n'.repeat(20_001)),
    ],
  ])('%s: %s', async (code, _, file) => {
    await expect(read(file())).rejects.toMatchObject({code});
  });

  test('a small workbook that unpacks to over 100 MB', async () => {
    const bytes = await withSheetXml(
      people,
      (xml) => xml + ' '.repeat(101 * 2 ** 20),
    );
    await expect(read(bytes)).rejects.toMatchObject({code: 'too_large'});
  });

  test('a workbook with a cell in its far corner exhausts only the reader', async () => {
    const bytes = await withSheetXml(people, (xml) =>
      xml.replace(
        '</sheetData>',
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
      ),
    );
    await expect(readStaffFile({bytes, country: 'SE'})).rejects.toMatchObject({
      code: 'too_large',
    });
    expect(
      await readStaffFile({bytes: await xlsx(people), country: 'SE'}),
    ).toHaveLength(1);
  });
});
