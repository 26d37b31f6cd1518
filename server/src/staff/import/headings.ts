import {fold} from '@reception/core/directory/fold';

/** Each field's headings. Where a file has several of them, the earliest here is the one read. */
const HEADINGS = {
  firstName: `First name, Given name, Forename, First, First (& Middle) Name, Employee first name,
    Tilltalsnamn, Förnamn, Fornavn, Etunimi, Vorname, Prénom, Nombre de pila, Nombres`,
  lastName: `Last name, Surname, Family name, Last, Employee last name, Efternamn, Etternavn, Efternavn,
    Sukunimi, Nachname, Familienname, Nom de famille, Apellidos, Apellido, Primer apellido`,
  name: `Full name, Employee name, Fullständigt namn, Fullt navn, Fulde navn, Koko nimi, Vollständiger Name,
    Nom complet, Nombre completo, Nombre y apellidos, Name, Namn, Navn, Nimi, Nom, Nombre`,
  displayName: `Display name, Visningsnamn, Visningsnavn, Vist navn, Näyttönimi, Anzeigename,
    Nom d'affichage, Nombre para mostrar`,
  email: `Work email, Work email address, Business email, E-post arbete, E-post jobb, Arbeids-e-post, Arbejdsmail,
    Työsähköposti, E-Mail geschäftlich, E-mail professionnel, Correo del trabajo,
    Email, Email address, Primary email, Mail, Primary SMTP address, E-post, E-postadress, Mejl, Mejladress,
    Mailadress, E-postadresse, E-mailadresse, Mailadresse, Sähköposti, Sähköpostiosoite, Courriel,
    Adresse e-mail, Adresse mail, Adresse de messagerie, Correo, Correo electrónico,
    Dirección de correo electrónico, User principal name, Användarens huvudnamn, Benutzerprinzipalname`,
  mobile: `Work mobile, Business mobile, Mobile, Mobile phone, Mobile number, Mobile phone number, Mobile no,
    Cell, Cell phone, Mobil, Mobilnummer, Mobilnr, Mobiltelefon, Mobiltelefonnummer, Telefon mobil, Matkapuhelin,
    Matkapuhelinnumero, Handy, Handynummer, Portable, Téléphone portable, Téléphone mobile, Tél. mobile,
    Móvil, Teléfono móvil, Celular`,
  phone: `Work phone, Work telephone, Business phone, Office phone, Telefon arbete, Arbetstelefon, Jobbtelefon,
    Arbejdstelefon, Työpuhelin, Telefon geschäftlich, Téléphone professionnel, Teléfono del trabajo,
    Phone, Phone number, Phone no, Telephone, Telephone number, Tel, Telefon, Telefonnummer, Telefonnr, Tfn, Tlf,
    Puhelin, Puhelinnumero, Numéro de téléphone, Teléfono, Número de teléfono`,
  department: `Department, Department name, Dept, Sub unit, Avdelning, Avdeling, Afdeling, Osasto, Abteilung,
    Service, Département, Departamento`,
  hidden: `Hidden, Hide, Is hidden, Dold, Dolt, Dölj, Gömd, Skjult, Skjul, Piilotettu, Piilota, Versteckt,
    Verborgen, Ausgeblendet, Ausblenden, Masqué, Masquée, Caché, Oculto, Oculta, Ocultar`,
  visible: 'Visible, Is visible, Synlig, Näkyvä, Sichtbar',
  enabled: 'Account enabled, Enabled, Active, Aktiv, Aktiivinen, Actif, Activo',
  blocked: 'Block credential, Sign-in blocked, Disabled, Suspended',
  status: 'Status, Account status, Employment status, Tila, Statut, Estado',
  userType: 'User type',
};

export type Field = keyof typeof HEADINGS;
export type Columns = Partial<Record<Field, number>>;

const FIELDS = Object.keys(HEADINGS) as Field[];
const REMARKS = /\[[^\]]*\]|\((required|optional|s)\)/gi;

/** What is left of a word once case, accents, spaces and punctuation are gone. */
export function bare(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}]/gu, '');
}

const KNOWN = new Map(
  FIELDS.flatMap((field) =>
    HEADINGS[field]
      .split(',')
      .map((heading, rank) => [bare(heading), {field, rank}] as const),
  ),
);

function recognise(heading: string): {field: Field; rank: number} | undefined {
  const exact = KNOWN.get(bare(heading.replace(REMARKS, '')));
  if (exact) {
    return exact;
  }
  // Overlooking `Hidden (yes/no)` or `Dold i kiosken` would put those people on show.
  const opening = KNOWN.get(bare(heading.trim().split(/[\s(_/]/)[0] ?? ''));
  return opening?.field === 'hidden' || opening?.field === 'visible'
    ? {field: opening.field, rank: KNOWN.size}
    : undefined;
}

export interface Headings {
  columns: Columns;
  /** A heading that two columns have, with nothing to choose between them. */
  repeated?: string;
}

/** Null unless the row heads a list of people. */
export function readHeadings(cells: string[]): Headings | null {
  const known = cells
    .flatMap((heading, index) => {
      const match = recognise(heading);
      return match ? [{...match, heading, index}] : [];
    })
    .sort((one, other) => one.rank - other.rank);
  const headings: Headings = {columns: {}};
  for (const field of FIELDS) {
    const [best, next] = known.filter((column) => column.field === field);
    if (best) {
      headings.columns[field] = best.index;
      if (next?.rank === best.rank) {
        headings.repeated = best.heading;
      }
    }
  }
  const has = (field: Field): boolean => field in headings.columns;
  return has('name') ||
    has('displayName') ||
    (has('firstName') && has('lastName'))
    ? headings
    : null;
}
