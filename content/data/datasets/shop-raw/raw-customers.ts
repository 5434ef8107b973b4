import { randomStream } from '../../simulation/random';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { quota, sample } from '../planting';
import { namesOfCanton } from './canton-aliases';
import { garblesVisibly, maskedYears, mixedDates, readAsLatin1, strayCaseOrSpaces } from './dirt';

const REPEATED_SHARE = 0.03;
const GARBLED_CITY_SHARE = 0.02;

type Field = 'id' | 'name' | 'email' | 'signup' | 'birthYear' | 'city' | 'canton' | 'segment';

function exportCustomers(world: World): Record<Field, string>[] {
  const random = randomStream(world.seed, 'raw-customers');
  const lastId = world.customers.length;
  const repeats = sample(random, world.customers, lastId * REPEATED_SHARE);
  const rows = [...world.customers, ...repeats.map((row, i) => ({ ...row, id: lastId + 1 + i }))];
  const accented = rows.filter((row) => garblesVisibly(row.city));
  const garbled = new Set(sample(random, accented, rows.length * GARBLED_CITY_SHARE));

  const writeName = strayCaseOrSpaces(random);
  const writeEmail = strayCaseOrSpaces(random);
  const writeDate = mixedDates(random);
  const writeYear = maskedYears(random);
  const spellsCantonOut = quota(random, 2, 25);
  // So that comparing e-mails as they stand always misses some repeats.
  const retypesEmail = quota(random, 1, 4);

  return rows.map((row) => ({
    id: String(row.id),
    name: writeName(row.fullName),
    email: row.id > lastId && retypesEmail() ? row.email.toUpperCase() : writeEmail(row.email),
    signup: writeDate(row.signupDay),
    birthYear: writeYear(row.birthYear),
    city: garbled.has(row) ? readAsLatin1(row.city) : row.city,
    canton: spellsCantonOut() ? random.pick(namesOfCanton(row.canton)) : row.canton,
    segment: row.segment,
  }));
}

export const rawCustomers = defineTable({
  name: 'raw_customers',
  description: 'The customer export, all text. Some people appear again under a higher id.',
  rows: exportCustomers,
  columns: {
    customer_id: ['text', 'Id of the exported row; a person may have two.', (row) => row.id],
    full_name: ['text', 'Name, at times with stray case or spaces.', (row) => row.name],
    email: ['text', 'Identifies the person once trimmed and in lower case.', (row) => row.email],
    signup_date: ['text', 'Day of sign-up, as yyyy-mm-dd or dd.mm.yyyy.', (row) => row.signup],
    birth_year: ['text', 'Year of birth; empty, n/a or 1900 if unknown.', (row) => row.birthYear],
    city: ['text', 'Town, at times with its UTF-8 read as Latin-1.', (row) => row.city],
    canton: ['text', 'A canton code or name; see canton_aliases.', (row) => row.canton],
    segment: ['text', 'single, family or business.', (row) => row.segment],
  },
  // The rows come in order of id; sorted as text, 10 would precede 2.
  sortKey: [],
});
