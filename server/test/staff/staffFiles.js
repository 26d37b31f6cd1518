import iconv from 'iconv-lite';
import writeXlsxFile from 'write-excel-file/node';

export const csv = (...lines) => Buffer.from(lines.join('\r\n'));

export const xlsx = (...sheets) =>
  writeXlsxFile(
    sheets.map((data, index) => ({data, sheet: `Sheet ${index + 1}`})),
  ).toBuffer();

const ASA = 'First Name;Last Name\r\nÅsa;Öberg\r\n';

/** Each holds Åsa Öberg and nobody else. */
export const SAME_PERSON = {
  'UTF-8': () => Buffer.from(ASA),
  'a BOM': () => Buffer.from(`\ufeff${ASA}`),
  'Windows-1252': () => iconv.encode(ASA, 'windows-1252'),
  'UTF-16': () => iconv.encode(ASA, 'utf-16'),
  tabs: () => Buffer.from(ASA.replaceAll(';', '\t')),
  'a sep= line': () => Buffer.from(`sep=;\r\n${ASA}`),
  'a title row': () => Buffer.from(`Staff list, January\r\n\r\n${ASA}`),
  'empty rows': () =>
    csv(';', 'First Name;Last Name', '', ' ; ', 'Åsa;Öberg', ';', ''),
  Swedish: () => csv('Förnamn;Efternamn', 'Åsa;Öberg'),
  Norwegian: () => csv('Fornavn;Etternavn', 'Åsa;Öberg'),
  Danish: () => csv('Fornavn;Efternavn', 'Åsa;Öberg'),
  Finnish: () => csv('Sukunimi;Etunimi', 'Öberg;Åsa'),
  German: () => csv('Name;Vorname', 'Öberg;Åsa'),
  French: () => csv('Prénom;Nom', 'Åsa;Öberg'),
  Spanish: () => csv('Nombre;Apellidos', 'Åsa;Öberg'),
  '.xlsx': () =>
    xlsx([
      ['First Name', 'Last Name'],
      ['Åsa', 'Öberg'],
    ]),
  'one name column': () => csv('Name', 'Åsa Öberg'),
  'the surname first': () => csv('Name', 'Öberg, Åsa'),
  'the surname first, quoted': () => csv('Name,Room', '"Öberg, Åsa",4'),
};

/** Each holds Åsa Öberg of Sales, asa@example.com, +46701740605, and the rows to skip. */
export const EXPORTS = {
  'Microsoft Entra': {
    skipped: ['guest', 'disabled'],
    file: csv(
      'userPrincipalName,displayName,surname,mail,givenName,userType,department,accountEnabled,telephoneNumber,mobilePhone',
      'aob@tenant.example.com,Öberg Åsa (Sales),Öberg,asa@example.com,Åsa,Member,Sales,True,08-465 004 00,070-174 06 05',
      'gus_example.org#EXT#@tenant.example.com,Gus Gast,Gast,gus@example.org,Gus,Guest,,True,,',
      'per@tenant.example.com,Per Borta,Borta,per@example.com,Per,Member,Sales,False,,',
    ),
  },
  'Microsoft 365': {
    skipped: ['disabled', 'guest'],
    file: csv(
      'Block credential,City,Department,Display name,Fax,First name,Last name,Mobile Phone,Phone number,User principal name',
      'False,Lund,Sales,Åsa Öberg,08-465 004 01,Åsa,Öberg,+46 70 174 06 05,08-465 004 00,asa@example.com',
      'True,Lund,Sales,Per Borta,,Per,Borta,,,per@example.com',
      'False,,,Gus Gast,,,,,,gus_example.org#EXT#@tenant.example.com',
    ),
  },
  Outlook: {
    skipped: [],
    file: csv(
      "Title,First Name,Middle Name,Last Name,Company,Department,Assistant's Phone,Business Phone,Home Phone,Mobile Phone,Assistant's Name,E-mail Address,E-mail Display Name,E-mail 2 Address,Notes,Private",
      'Dr,Åsa,Maria,Öberg,Acme,Sales,070-174 06 10,08-465 004 00,070-174 06 11,070-174 06 05,Bo Berg,asa@example.com,Åsa (work),home@example.org,"Two\r\nlines",True',
    ),
  },
  OrangeHRM: {
    skipped: [],
    file: csv(
      'first_name,middle_name,last_name,employee_id,marital_status,home_telephone,mobile,work_telephone,other_email,work_email,sub_unit',
      'Åsa,Maria,Öberg,0042,Single,070-174 06 11,070-174 06 05,08-465 004 00,home@example.org,asa@example.com,Sales',
    ),
  },
  'Google Workspace': {
    skipped: ['disabled'],
    file: csv(
      'First Name [Required],Last Name [Required],Email Address [Required],Password [Required],Status [READ ONLY],Recovery Phone [MUST BE IN THE E.164 FORMAT],Mobile Phone,Manager Email,Department',
      'Åsa,Öberg,asa@example.com,hunter2-secret,Active,+46701740611,070-174 06 05,boss@example.com,Sales',
      'Per,Borta,per@example.com,****,Suspended,,,,Sales',
    ),
  },
};
