import type { Dataset } from '../../table';
import { cantons } from '../shop/customers';
import { cantonAliases } from './canton-aliases';
import { rawCustomers } from './raw-customers';
import { controlTotals, rawOrders } from './raw-orders';
import { rawProducts } from './raw-products';

export const shopRaw: Dataset = {
  name: 'shop_raw',
  version: 1,
  description:
    'Untidy exports of customers, products and 2025 orders, with totals to check against.',
  tables: [rawCustomers, rawOrders, rawProducts, cantonAliases, cantons, controlTotals],
};
