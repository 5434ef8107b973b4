import { defineTable } from '../../table';

export const voucherTest = defineTable({
  name: 'voucher_test',
  description: 'One row per prospect in the randomised voucher test of March to May 2024.',
  rows: (world) => world.prospects,
  columns: {
    prospect_id: ['integer', 'Identifies the prospect.', (p) => p.id],
    arm: ['text', 'Either treatment (offered CHF 30 off a first order) or control.', (p) => p.arm],
    customer_id: [
      'integer',
      'Set if they ordered during the test, otherwise NULL.',
      (p) => p.customerId,
    ],
  },
  sortKey: ['prospect_id'],
});
