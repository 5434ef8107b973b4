import type { Random } from '../../simulation/random';
import { isoDate, type Day } from '../../simulation/time';
import type { Centimes } from '../../simulation/world';
import { francsText } from '../francs-text';
import { dealer, quota } from '../planting';

// Each function returns a writer for one column. All that a writer does can be undone.

const SLIPS = {
  none: (text: string) => text,
  upper: (text: string) => text.toUpperCase(),
  otherCase: (text: string) =>
    text === text.toLowerCase() ? text.charAt(0).toUpperCase() + text.slice(1) : text.toLowerCase(),
  leading: (text: string) => ` ${text}`,
  trailing: (text: string) => `${text} `,
};

export function strayCaseOrSpaces(random: Random): (text: string) => string {
  const deal = dealer(random, { none: 90, upper: 3, otherCase: 3, leading: 1, trailing: 3 });
  return (text) => SLIPS[deal()](text);
}

/** For text whose capitals no rule could restore. */
export function straySpaces(random: Random): (text: string) => string {
  const deal = dealer(random, { none: 90, leading: 3, trailing: 7 });
  return (text) => SLIPS[deal()](text);
}

export function mixedDates(random: Random): (day: Day) => string {
  const isSwiss = quota(random, 3, 20);
  return (day) => (isSwiss() ? isoDate(day).split('-').reverse().join('.') : isoDate(day));
}

export function mixedAmounts(random: Random): (amount: Centimes) => string {
  const deal = dealer(random, { plain: 179, prefixed: 10, comma: 10, centimes: 1 });
  return (amount) => {
    const plain = francsText(amount);
    const comma = plain.replace('.', ',');
    return { plain, prefixed: `CHF ${plain}`, comma, centimes: String(amount) }[deal()];
  };
}

export function mixedPackSizes(random: Random): (grams: number) => string {
  const deal = dealer(random, { grams: 12, kilograms: 5, multipack: 3 });
  return (grams) => {
    const style = deal();
    if (style === 'kilograms') return `${grams / 1000}kg`;
    const counts = [2, 3, 4, 6].filter((count) => grams % (count * 25) === 0);
    if (style === 'grams' || counts.length === 0) return `${grams} g`;
    const count = random.pick(counts);
    return `${count}x${grams / count}g`;
  };
}

export function maskedYears(random: Random): (year: number | null) => string {
  const deal = dealer(random, { '': 5, 'n/a': 3, '1900': 2 });
  return (year) => (year === null ? deal() : String(year));
}

export function readAsLatin1(text: string): string {
  return Buffer.from(text, 'utf8').toString('latin1');
}

/** Misreading É or à leaves an invisible character, which trimming may then destroy. */
export function garblesVisibly(text: string): boolean {
  const garbled = readAsLatin1(text);
  return garbled !== text && !/[\u0080-\u00a0\u00ad]/.test(garbled);
}
