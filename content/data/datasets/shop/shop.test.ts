import { describe, expect, it } from 'vitest';
import { figures, query, VARIANTS } from '../../test/query';
import { checksOn, expectRanges, PRICED_LINES } from './test/stories';

describe.each(VARIANTS)('shop (%s)', (variant) => {
  const scale = variant === 'full' ? 1 : 0.1;
  const { expectNone, expectSame } = checksOn(variant);

  it('sums each order from its lines, at the prices and costs of its day', async () => {
    const rebuilt = `
      SELECT order_id, sum(quantity * unit_price), sum(quantity * price), sum(quantity * unit_cost),
        13 + 0.6 * count(*)
      FROM ${PRICED_LINES} GROUP BY order_id`;
    const stored = 'SELECT order_id, goods_amount, goods_amount, cogs, fulfilment_cost FROM orders';
    await expectSame(stored, rebuilt);
    await expectNone(`FROM orders WHERE net_amount <> goods_amount - discount + delivery_fee
      OR delivery_fee <> if(goods_amount < 100, 6.9, 0)`);
    await expectNone(
      'SELECT order_id, product_id FROM order_items GROUP BY ALL HAVING count(*) > 1',
    );
  });

  it('dates only delivered orders, on a delivery day soon after the order', async () => {
    await expectNone(`FROM orders LEFT JOIN calendar ON calendar_date = delivery_date
      WHERE (status = 'delivered') <> coalesce(is_delivery_day, false)
        OR (status <> 'delivered' AND delivery_date IS NOT NULL)
        OR delivery_date - ordered_at::DATE NOT BETWEEN 1 AND 4
        OR (status = 'open' AND ordered_at < DATE '2025-12-30')`);
  });

  it('never cancels a first order, and discounts only those of the voucher channel', async () => {
    await expectNone(`
      FROM (SELECT *, order_id = min(order_id) OVER (PARTITION BY customer_id) AS is_first FROM orders)
        JOIN customers USING (customer_id)
      WHERE (is_first AND status = 'cancelled') OR ordered_at < signup_date
        OR customer_segment <> segment
        OR discount <> if(is_first AND channel = 'voucher', 30, 0)
        OR voucher_code IS DISTINCT FROM if(discount > 0, 'WELCOME30', NULL)
        OR (discount > 0 AND goods_amount < 50)`);
  });

  it('gives each customer an address of their own at a reserved domain', async () => {
    const sql = `SELECT count(DISTINCT email) AS emails FROM customers
      WHERE regexp_full_match(email, '[a-z.]+[0-9]*@example[.](com|org|net)')`;
    expect(await figures(sql, variant)).toEqual({ emails: 6000 * scale });
  });

  it('leaves orphans and gaps for the joins and NULL lessons', async () => {
    const sql = `SELECT
      (SELECT count(*) FROM customers ANTI JOIN orders USING (customer_id)) AS never_ordered,
      (SELECT count(*) FROM products ANTI JOIN order_items USING (product_id)) AS never_sold,
      (SELECT count(*) FROM products WHERE brand IS NULL) AS unbranded,
      (SELECT count(*) FROM customers WHERE canton = 'AI') AS in_innerrhoden,
      (SELECT count(birth_year) FROM customers WHERE segment = 'business') AS business_ages`;
    expect(await figures(sql, variant)).toEqual({
      never_ordered: 500 * scale,
      never_sold: 20,
      unbranded: 90,
      in_innerrhoden: 0,
      business_ages: 0,
    });
  });

  it('has earlier customers refer later ones, in chains five deep', async () => {
    await expectNone(`FROM customers c LEFT JOIN customers r ON r.customer_id = c.referrer_id
      WHERE (c.channel = 'referral') <> coalesce(r.signup_date < c.signup_date, false)`);
    await expectRanges(
      `WITH RECURSIVE chain AS (
        SELECT customer_id AS id, 0 AS depth FROM customers WHERE referrer_id IS NULL
        UNION ALL SELECT customer_id, depth + 1 FROM chain JOIN customers ON referrer_id = id)
      SELECT max(depth) AS longest, avg((depth > 0)::INT) AS referred FROM chain`,
      { longest: [5, 5], referred: [0.12, 0.18] },
      variant,
    );
  });
});

describe('the range', () => {
  it('hangs 600 products, 24 of them coffee, on the leaves of a three-level tree', async () => {
    const sql = `
      SELECT count(DISTINCT product_name) AS names, count(*) FILTER (category = 'Coffee') AS coffees,
        count(DISTINCT leaf.category_id) AS leaves, count(DISTINCT aisle.category_id) AS aisles,
        count(DISTINCT aisle.parent_id) AS roots,
        (SELECT count(DISTINCT category_name) FROM categories) AS nodes
      FROM products JOIN categories leaf USING (category_id)
        JOIN categories aisle ON aisle.category_id = leaf.parent_id AND aisle.category_name = category`;
    expect(await figures(sql)).toEqual({
      names: 600,
      coffees: 24,
      leaves: 30,
      aisles: 12,
      roots: 4,
      nodes: 46,
    });
  });

  it('is the same in the twin, at other prices', async () => {
    const described = 'SELECT * EXCLUDE (list_price, unit_cost) FROM products';
    const priced = 'SELECT list_price FROM products';
    expect(await query(described, 'twin')).toEqual(await query(described));
    expect(await query(priced, 'twin')).not.toEqual(await query(priced));
  });

  it.each(VARIANTS)('spares the first lesson any tie in price (%s)', async (variant) => {
    const sql = `SELECT count(DISTINCT list_price) AS prices FROM (
      (FROM products ORDER BY list_price DESC LIMIT 16) UNION ALL
      (FROM products WHERE category = 'Coffee' ORDER BY list_price LIMIT 11))`;
    expect(await figures(sql, variant)).toEqual({ prices: 27 });
  });
});

it('has customers in every canton but one, spread over the hubs as planned', async () => {
  expect(await query('SELECT canton FROM cantons ANTI JOIN customers USING (canton)')).toEqual([
    { canton: 'AI' },
  ]);
  await expectRanges(
    `SELECT avg((hub = 'Zurich')::INT) AS zurich, avg((hub = 'Bern')::INT) AS bern
    FROM (SELECT DISTINCT customer_id, hub FROM orders)`,
    { zurich: [0.46, 0.5], bern: [0.26, 0.3] },
  );
});
