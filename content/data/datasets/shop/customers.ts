import { CANTONS } from '../../simulation/reference/cantons';
import { defineTable } from '../../table';

export const customers = defineTable({
  name: 'customers',
  description: 'One row per registered customer, including those who never ordered.',
  rows: (world) => world.customers,
  columns: {
    customer_id: ['integer', 'Identifies the customer.', (c) => c.id],
    full_name: [
      'text',
      'Given and family name; several customers may share one.',
      (c) => c.fullName,
    ],
    email: ['text', 'E-mail address, unique and in lower case.', (c) => c.email],
    signup_date: ['date', 'Day the account was created.', (c) => c.signupDay],
    birth_year: [
      'integer',
      'Year of birth; NULL for businesses or if not given.',
      (c) => c.birthYear,
    ],
    city: ['text', 'Town of the delivery address, in its local spelling.', (c) => c.city],
    postcode: ['text', 'Four-digit postcode, as text.', (c) => c.postcode],
    canton: ['text', 'Two-letter canton code; joins to cantons.', (c) => c.canton],
    language: ['text', 'Preferred language: de, fr or it.', (c) => c.language],
    segment: ['text', 'Kind of customer: single, family or business.', (c) => c.segment],
    channel: [
      'text',
      'How they came: organic, search, social, referral or voucher.',
      (c) => c.channel,
    ],
    referrer_id: [
      'integer',
      'The customer who referred them; NULL if nobody did.',
      (c) => c.referrerId,
    ],
  },
  sortKey: ['customer_id'],
});

export const cantons = defineTable({
  name: 'cantons',
  description: 'One row per Swiss canton.',
  rows: () => CANTONS,
  columns: {
    canton: ['text', 'Two-letter code, such as ZH.', (c) => c.code],
    canton_name: ['text', 'Name in English.', (c) => c.name],
    language_region: ['text', 'Main language: de, fr or it.', (c) => c.language],
    population: ['integer', 'Approximate number of residents.', (c) => c.population],
  },
  sortKey: ['canton'],
});
