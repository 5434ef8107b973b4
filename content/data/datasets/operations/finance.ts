import { groups, sum } from 'd3-array';
import { goodsAmountOf, cogsOf } from '../../simulation/baskets';
import { keepLedger } from '../../simulation/ledger';
import { dayOf, monthStart } from '../../simulation/time';
import { deliveredOrders } from '../../simulation/world';
import { defineTable } from '../../table';

export const productMonths = defineTable({
  name: 'product_months',
  description: 'One row per product and month in which it sold: delivered orders, by order date.',
  rows: (world) =>
    groups(deliveredOrders(world), ({ orderedAt }) => monthStart(dayOf(orderedAt))).flatMap(
      ([month, orders]) =>
        groups(
          orders.flatMap(({ lines }) => lines),
          ({ productId }) => productId,
        ).map(([productId, lines]) => ({ productId, month, lines })),
    ),
  columns: {
    product_id: ['integer', 'The product; joins to products.', (m) => m.productId],
    month_date: ['date', 'First day of the month.', (m) => m.month],
    units: ['integer', 'Units sold.', (m) => sum(m.lines, ({ quantity }) => quantity)],
    sales: ['money', 'Quantity × price charged, in CHF.', (m) => goodsAmountOf(m.lines)],
    cogs: ['money', 'What those units cost at the time, in CHF.', (m) => cogsOf(m.lines)],
  },
  sortKey: ['product_id', 'month_date'],
});

export const ledger = defineTable({
  name: 'ledger',
  description: 'One row per month, hub and account. Revenue and costs are all positive.',
  rows: keepLedger,
  columns: {
    month_date: ['date', 'First day of the month.', (e) => e.month],
    hub: ['text', 'Zurich, Bern or Lausanne.', (e) => e.hub],
    account: [
      'text',
      'Either net_revenue, cogs, fulfilment, marketing or overhead.',
      (e) => e.account,
    ],
    actual: ['money', 'What was earned or spent, in CHF.', (e) => e.actual],
    budget: ['money', 'What was planned, in CHF.', (e) => e.budget],
  },
  sortKey: ['month_date', 'hub', 'account'],
});
