import { describe, expect, it } from 'vitest';
import { differences, expectOwnAnswerOnTwin, figures, query, VARIANTS } from '../../test/query';

const date = (text: string) => `try_strptime(${text}, ['%Y-%m-%d', '%d.%m.%Y'])::DATE`;
const isCentimes = (text: string) => `regexp_full_match(${text}, '\\d+')`;
const amount = (text: string) => `(replace(replace(${text}, 'CHF ', ''), ',', '.')::DECIMAL(12, 2)
  * if(${isCentimes(text)}, 0.01, 1))::DECIMAL(12, 2)`;
const tidy = (text: string) => `lower(trim(${text}))`;

const CLEAN_ORDERS = `
  SELECT order_id::INT, customer_id::INT, ${date('order_date')} AS day,
    ${tidy('status')} AS state, hub, ${amount('net_amount')} AS amount
  FROM raw_orders WHERE customer_id <> '0'
  QUALIFY row_number() OVER (PARTITION BY order_id ORDER BY exported_at DESC) = 1`;

describe.each(VARIANTS)('cleaning the %s exports', (variant) => {
  it('restores the orders of 2025', async () => {
    const truth = `SELECT order_id, customer_id, ordered_at::DATE, status, hub, net_amount
      FROM orders WHERE year(ordered_at) = 2025`;
    expect(await differences(CLEAN_ORDERS, truth, variant)).toEqual([]);
  });

  it('meets the control totals', async () => {
    const totals = `SELECT date_trunc('month', day), count(*), sum(amount)
      FROM (${CLEAN_ORDERS}) WHERE state = 'delivered' GROUP BY 1`;
    expect(await differences(totals, 'FROM control_totals', variant)).toEqual([]);
  });

  it('restores the customers', async () => {
    const cleaned = `
      SELECT customer_id::INT AS id, ${tidy('full_name')}, ${tidy('email')} AS address,
        ${date('signup_date')}, nullif(TRY_CAST(birth_year AS INT), 1900), a.canton, segment
      FROM raw_customers r JOIN canton_aliases a ON a.spelling = lower(r.canton)
      QUALIFY id = min(id) OVER (PARTITION BY address)`;
    const truth = `SELECT customer_id, lower(full_name), email, signup_date, birth_year, canton,
      segment FROM customers`;
    expect(await differences(cleaned, truth, variant)).toEqual([]);
  });

  it('restores garbled cities, none of which hides an invisible character', async () => {
    const cities = await query<{ garbled: string; city: string }>(
      `SELECT r.city AS garbled, c.city FROM raw_customers r
       JOIN customers c ON c.customer_id = r.customer_id::INT WHERE r.city <> c.city`,
      variant,
    );
    expect(cities).not.toEqual([]);
    for (const { garbled, city } of cities) {
      expect(Buffer.from(garbled, 'latin1').toString('utf8')).toBe(city);
      expect(garbled).not.toMatch(/[\p{C}\u00a0]/u);
    }
  });

  it('restores the products', async () => {
    const cleaned = `
      SELECT product_id::INT, trim(product_name), ${tidy('category')}, ${amount('list_price')},
        (coalesce(TRY_CAST(size.packs AS INT), 1) * size.weight::DOUBLE
          * if(size.unit = 'kg', 1000, 1))::INT
      FROM (SELECT *, regexp_extract(pack_size, '^(?:(\\d+)x)?([\\d.]+) ?(k?g)$',
        ['packs', 'weight', 'unit']) AS size FROM raw_products)`;
    const truth = `SELECT product_id, product_name, lower(category), list_price, weight_g
      FROM products`;
    expect(await differences(cleaned, truth, variant)).toEqual([]);
  });

  it.each([
    ['raw_customers', `customer_id::INT > (SELECT count(*) FROM customers)`, 0.03],
    ['raw_customers', `email <> ${tidy('email')}`, 0.1],
    ['raw_customers', `full_name NOT IN (SELECT full_name FROM customers)`, 0.1],
    ['raw_customers', `length(canton) > 2`, 0.08],
    ['raw_customers', `city LIKE '%Ã%'`, 0.02],
    ['raw_customers', `signup_date LIKE '%.%'`, 0.15],
    ['raw_orders', `order_date LIKE '%.%'`, 0.15],
    ['raw_orders', `status <> ${tidy('status')}`, 0.1],
    ['raw_orders', `regexp_matches(net_amount, 'CHF|,')`, 0.1],
    ['raw_orders', isCentimes('net_amount'), 0.005],
    ['raw_orders', `customer_id = '0'`, 0.005],
    ['raw_orders', `row_number() OVER (PARTITION BY raw_orders) > 1`, 0.02],
    ['raw_orders', `exported_at < max(exported_at) OVER (PARTITION BY order_id)`, 0.03],
    ['raw_products', isCentimes('list_price'), 0.005],
    ['raw_products', `category NOT IN (SELECT category FROM products)`, 0.1],
  ])('finds rows of %s where %s', async (table, condition, share) => {
    const { found } = await figures(
      `SELECT avg(dirty::INT) AS found FROM (SELECT ${condition} AS dirty FROM ${table})`,
      variant,
    );
    expect(found / share).within(0.85, 1.2);
  });
});

it('knows 80 distinct spellings, which cover every canton', async () => {
  expect(
    await figures(`SELECT count(DISTINCT spelling) AS spellings, count(DISTINCT canton) AS covered
      FROM canton_aliases JOIN cantons USING (canton)`),
  ).toEqual({ spellings: 80, covered: 26 });
});

it.each(
  Object.entries({
    'empty birth years': `FROM raw_customers WHERE birth_year = ''`,
    'birth years of n/a': `FROM raw_customers WHERE birth_year = 'n/a'`,
    'birth years of 1900': `FROM raw_customers WHERE birth_year = '1900'`,
    multipacks: `FROM raw_products WHERE pack_size LIKE '%x%'`,
    'repeats that only tidying reveals': `SELECT ${tidy('email')} FROM raw_customers
      GROUP BY 1 HAVING count(DISTINCT email) > 1`,
  }),
)('gives labs %s, and others on the twin', (_, sql) => expectOwnAnswerOnTwin(sql));
