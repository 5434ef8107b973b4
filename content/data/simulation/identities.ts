import { sum } from 'd3-array';
import { randomStream } from './random';
import { HUB_SHARES } from './reference/cantons';
import { NAMES } from './reference/names';
import { TOWNS, type Town } from './reference/towns';
import type { Customer, Segment } from './world';

type Identity = Omit<Customer, 'id' | 'signupDay' | 'segment' | 'channel' | 'referrerId'>;

const DOMAINS = { 'example.com': 55, 'example.org': 20, 'example.net': 25 };
const YOUNGEST_BIRTH_YEAR = { single: 2004, family: 1999 };
const WITHHOLDS_BIRTH_YEAR = 0.1;

function customerShare({ canton: { hub }, weight }: Town): number {
  const hubWeight = sum(TOWNS, (town) => (town.canton.hub === hub ? town.weight : 0));
  return (HUB_SHARES[hub] * weight) / hubWeight;
}

/** Spells a name as its owner would in an address: Müller is mueller, Chloé chloe. */
const addressSpelling = (name: string): string =>
  name
    .toLowerCase()
    .replace(/[äöü]/g, '$&e')
    .normalize('NFD')
    .replace(/[^a-z]/g, '');

/** Returns a function that invents one person after another, each with an e-mail of their own. */
export function identityMaker(seed: number): (segment: Segment) => Identity {
  const random = randomStream(seed, 'identities');
  const drawTown = random.sampler(TOWNS, customerShare);
  const takenEmails = new Set<string>();

  function drawEmail(given: string, family: string): string {
    const [first, last] = [addressSpelling(given), addressSpelling(family)];
    const stem = random.pick([`${first}.${last}`, `${first.charAt(0)}.${last}`, first + last]);
    const domain = random.choose(DOMAINS);
    let email = `${stem}@${domain}`;
    while (takenEmails.has(email)) email = `${stem}${random.int(2, 99)}@${domain}`;
    takenEmails.add(email);
    return email;
  }

  function drawBirthYear(segment: Segment): number | null {
    if (segment === 'business' || random.chance(WITHHOLDS_BIRTH_YEAR)) return null;
    const yearsOlder = segment === 'single' ? random.gamma(2, 20) : random.gamma(5, 18);
    // The remainder folds the thin tail back, where a cap would pile it on one year.
    return YOUNGEST_BIRTH_YEAR[segment] - (Math.floor(yearsOlder) % 65);
  }

  return (segment) => {
    const town = drawTown();
    const language = random.chance(0.92) ? town.language : random.choose({ de: 4, fr: 4, it: 2 });
    const names = NAMES[random.chance(0.1) ? 'abroad' : language];
    const [given, family] = [random.pick(names.given), random.pick(names.family)];
    return {
      fullName: `${given} ${family}`,
      email: drawEmail(given, family),
      birthYear: drawBirthYear(segment),
      city: town.name,
      postcode: String(random.pick(town.postcodes)),
      canton: town.canton.code,
      hub: town.canton.hub,
      distanceKm: (town.distanceKm * 10 + random.int(-30, 30)) / 10,
      language,
    };
  };
}
