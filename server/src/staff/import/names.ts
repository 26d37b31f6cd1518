import type {Named} from '@reception/core/text/names';

const PARTICLE =
  /^(af|av|da|de|del|della|den|der|di|dos|du|la|le|ten|ter|van|von|zu)$/i;
const SUFFIX = /^(jr|sr|ii|iii|phd|ph\.d|md|mba|msc)\.?$/i;

/** `Åsa Öberg`, `Öberg, Åsa`, `Jan van der Berg`. A single word gives no first name. */
export function splitName(name: string): Named {
  const parts = name
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const suffixes = parts.filter((part) => SUFFIX.test(part));
  const [lead = '', ...rest] = parts.filter((part) => !SUFFIX.test(part));
  if (rest.length > 0) {
    return {firstName: rest.join(' '), lastName: [lead, ...suffixes].join(' ')};
  }
  const words = lead.split(' ');
  const lastWord = words.findLastIndex((word) => !SUFFIX.test(word));
  const particle = words.findIndex(
    (word, index) => index > 0 && PARTICLE.test(word),
  );
  const surnameStart = particle > 0 ? particle : lastWord;
  return {
    firstName: words.slice(0, surnameStart).join(' '),
    lastName: [...words.slice(surnameStart), ...suffixes].join(' '),
  };
}

interface NameCells {
  firstName?: string;
  lastName?: string;
  name?: string;
  displayName?: string;
}

/** A cell is undefined when the file has no such column. `wasSplit` means that one cell held both names. */
export function readName({
  firstName,
  lastName,
  name,
  displayName,
}: NameCells): Named & {wasSplit: boolean} {
  // In `Vorname;Name`, `Prénom;Nom` and `Nombre;Apellidos` the plain word is the other half.
  if (name && firstName && lastName === undefined) {
    return {firstName, lastName: without(name, firstName), wasSplit: false};
  }
  if (name && lastName && firstName === undefined) {
    return {firstName: without(name, lastName), lastName, wasSplit: false};
  }
  const whole = name || displayName;
  return whole && !(firstName && lastName)
    ? {...splitName(whole), wasSplit: true}
    : {firstName: firstName ?? '', lastName: lastName ?? '', wasSplit: false};
}

function without(name: string, half: string): string {
  const rest = ` ${name.replace(/\s*,\s*/, ' ')} `
    .replace(` ${half} `, ' ')
    .trim();
  return rest || name;
}
