import { describe, expect, it } from 'vitest';
import { figures, query, VARIANTS } from '../../test/query';
import { checksOn, DELIVERED, PRICED_LINES } from '../shop/test/stories';

describe.each(VARIANTS)('operations reconciles with the shop (%s)', (variant) => {
  const { expectNone, expectSame } = checksOn(variant);

  it('fills its grids completely', async () => {
    const sql = `SELECT
      (SELECT count(DISTINCT (hub, slot_date, daypart)) FROM slots) AS slots,
      (SELECT count(DISTINCT (product_id, hub, stock_date)) FROM stock_days) AS stock_days,
      (SELECT count(*) FROM coffee_weeks WHERE units > 0) AS coffee_weeks,
      (SELECT count(*) FROM ledger WHERE actual > 0 AND budget > 0) AS ledger`;
    expect(await figures(sql, variant)).toEqual({
      slots: 8352,
      stock_days: 43_800,
      coffee_weeks: 104,
      ledger: 540,
    });
  });

  it('delivers each delivered order once, in a slot of its hub and day', async () => {
    await expectSame(
      `SELECT order_id, hub, delivery_date, delivery_date FROM ${DELIVERED}`,
      'SELECT order_id, hub, slot_date, delivered_at::DATE FROM deliveries JOIN slots USING (slot_id)',
    );
  });

  it('books what it delivers, never beyond capacity', async () => {
    await expectSame(
      'SELECT slot_id, booked FROM slots WHERE booked > 0',
      'SELECT slot_id, count(*) FROM deliveries GROUP BY slot_id',
    );
    await expectNone('FROM slots WHERE booked > capacity');
  });

  it('turns customers away from full slots only, into another slot if at all', async () => {
    await expectNone(`
      FROM turnaways t JOIN slots s USING (slot_id)
        LEFT JOIN orders o USING (order_id) LEFT JOIN deliveries d USING (order_id)
      WHERE booked < capacity OR d.slot_id = t.slot_id OR o.customer_id <> t.customer_id
        OR o.hub <> s.hub`);
  });

  it('carries stock from day to day without going below zero', async () => {
    await expectNone(`
      FROM (SELECT *, lead(opening) OVER (PARTITION BY product_id, hub ORDER BY stock_date) AS carried
        FROM stock_days)
      WHERE closing <> opening + received - sold - wasted OR closing <> carried
        OR least(opening, received, wasted, closing) < 0`);
  });

  it('takes stock out for the delivered lines of the forty bestsellers', async () => {
    const lines = 'orders JOIN order_items USING (order_id) WHERE year(delivery_date) = 2025';
    await expectSame(
      'SELECT product_id, hub, stock_date, sold FROM stock_days WHERE sold > 0',
      `SELECT product_id, hub, delivery_date, sum(quantity) FROM ${lines}
      AND product_id IN (
        SELECT product_id FROM ${lines} GROUP BY 1 ORDER BY sum(quantity) DESC, 1 LIMIT 40)
      GROUP BY ALL`,
    );
  });

  it('takes stock in from purchase orders to eight suppliers of five products', async () => {
    await expectSame(
      'SELECT product_id, hub, stock_date, received FROM stock_days WHERE received > 0',
      `SELECT product_id, hub, received_date, quantity FROM purchase_orders
      WHERE received_date > placed_date`,
    );
    const sql =
      'SELECT count(DISTINCT product_id) AS supplied FROM purchase_orders GROUP BY supplier';
    expect(await query(sql, variant)).toEqual(Array(8).fill({ supplied: 5 }));
  });

  it('ends an unbroken price history on the current prices', async () => {
    await expectSame(
      'SELECT product_id, list_price, unit_cost FROM products',
      'SELECT product_id, price, unit_cost FROM price_history WHERE to_date IS NULL',
    );
    await expectNone(`FROM price_history QUALIFY from_date IS DISTINCT FROM
      lag(to_date, 1, DATE '2023-01-01') OVER (PARTITION BY product_id ORDER BY from_date)`);
  });

  it('sums product_months from delivered lines', async () => {
    await expectSame(
      'FROM product_months',
      `SELECT product_id, date_trunc('month', order_date), sum(quantity),
        sum(quantity * unit_price), sum(quantity * unit_cost)
      FROM ${DELIVERED} JOIN ${PRICED_LINES} USING (order_id) GROUP BY ALL`,
    );
  });

  it('sums coffee_weeks from delivered orders, with 18 weeks at each cut', async () => {
    await expectSame(
      'FROM coffee_weeks',
      `SELECT date_trunc('week', order_date),
        round(avg(unit_price / h.list_price) FILTER (category = 'Coffee'), 6),
        count(DISTINCT order_id), sum(quantity) FILTER (category = 'Coffee')
      FROM ${DELIVERED} JOIN ${PRICED_LINES} h USING (order_id) JOIN products USING (product_id)
      WHERE order_date BETWEEN DATE '2024-01-01' AND DATE '2025-12-28'
      GROUP BY ALL`,
    );
    await expectSame(
      'SELECT price_index, count(*) FROM coffee_weeks GROUP BY ALL',
      'VALUES (1, 68), (0.9, 18), (0.8, 18)',
    );
  });

  it('books delivered orders in the ledger, which shows a profit only in 2025', async () => {
    await expectSame(
      `SELECT month_date, hub, sum(actual) FILTER (account = 'net_revenue'),
        sum(actual) FILTER (account = 'cogs'), sum(actual) FILTER (account = 'fulfilment')
      FROM ledger GROUP BY ALL`,
      `SELECT date_trunc('month', order_date), hub, sum(net_amount), sum(cogs), sum(fulfilment_cost)
      FROM ${DELIVERED} GROUP BY ALL`,
    );
    const profitable = `SELECT year(month_date) AS year FROM ledger GROUP BY ALL
      HAVING sum(if(account = 'net_revenue', actual, -actual)) > 0`;
    expect(await query(profitable, variant)).toEqual([{ year: 2025 }]);
  });

  it('marks first orders of March to May 2024 in the voucher test', async () => {
    await expectSame(
      `SELECT customer_id FROM voucher_test WHERE arm = 'treatment' AND customer_id IS NOT NULL`,
      `SELECT customer_id FROM ${DELIVERED} WHERE voucher_code IS NOT NULL`,
    );
    await expectNone(`SELECT customer_id FROM voucher_test JOIN ${DELIVERED} USING (customer_id)
      GROUP BY ALL HAVING min(order_date) NOT BETWEEN DATE '2024-03-01' AND DATE '2024-05-31'`);
  });
});
