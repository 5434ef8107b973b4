import type { Dataset } from '../../table';
import { voucherTest } from '../operations/voucher-test';
import { calendar } from '../shop/calendar';
import { customers } from '../shop/customers';
import { orders } from '../shop/orders';
import { campaignDays } from './campaign-days';
import { churnFeatures } from './churn-features';
import { assignments, experiments } from './experiments';
import { reminderTest } from './reminder-test';
import { events, webSessions } from './traffic';

export const growth: Dataset = {
  name: 'growth',
  version: 1,
  description: 'Visits, advertising, experiments and churn, beside the customers and their orders.',
  tables: [
    webSessions,
    events,
    campaignDays,
    experiments,
    assignments,
    reminderTest,
    voucherTest,
    churnFeatures,
    customers,
    orders,
    calendar,
  ],
};
