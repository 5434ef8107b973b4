import type { Dataset } from '../../table';
import { calendar } from './calendar';
import { cantons, customers } from './customers';
import { orderItems, orders } from './orders';
import { categories, products } from './products';
import { vatRates } from './vat-rates';

export const shop: Dataset = {
  name: 'shop',
  version: 1,
  description: 'Customers, products and orders of Gipfelkorb, a Swiss online grocer, 2023 to 2025.',
  tables: [orders, orderItems, products, customers, categories, cantons, calendar, vatRates],
};
