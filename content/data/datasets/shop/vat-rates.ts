import { day, FIRST_DAY } from '../../simulation/time';
import { defineTable } from '../../table';

const RATE_CHANGE = day('2024-01-01');

export const vatRates = defineTable({
  name: 'vat_rates',
  description: 'One row per VAT class and period. The delivery date decides which rate applies.',
  rows: () => [
    { vatClass: 'reduced', from: FIRST_DAY, to: RATE_CHANGE, percent: 2.5 },
    { vatClass: 'reduced', from: RATE_CHANGE, to: null, percent: 2.6 },
    { vatClass: 'standard', from: FIRST_DAY, to: RATE_CHANGE, percent: 7.7 },
    { vatClass: 'standard', from: RATE_CHANGE, to: null, percent: 8.1 },
  ],
  columns: {
    vat_class: [
      'text',
      'Either reduced (food, soft drinks) or standard (alcohol, non-food).',
      (r) => r.vatClass,
    ],
    from_date: ['date', 'First day of the rate.', (r) => r.from],
    to_date: ['date', 'First day it no longer applies; NULL while current.', (r) => r.to],
    rate_pct: ['percent', 'The rate in per cent, such as 8.1.', (r) => r.percent],
  },
  sortKey: ['vat_class', 'from_date'],
});
