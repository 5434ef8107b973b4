import type { Dataset } from '../../table';
import { shop } from '../shop';
import { aiAnswers } from '../support/ai-answers';
import { tickets } from '../support/tickets';
import { ledger, productMonths } from './finance';
import { deliveries, slots, turnaways } from './logistics';
import { coffeeWeeks, priceHistory } from './pricing';
import { purchaseOrders, stockDays } from './stock';
import { voucherTest } from './voucher-test';

export const operations: Dataset = {
  name: 'operations',
  version: 1,
  description: 'The shop together with its deliveries, stock, prices, accounts and support desk.',
  tables: [
    ...shop.tables,
    slots,
    turnaways,
    deliveries,
    stockDays,
    purchaseOrders,
    priceHistory,
    coffeeWeeks,
    productMonths,
    ledger,
    voucherTest,
    tickets,
    aiAnswers,
  ],
};
