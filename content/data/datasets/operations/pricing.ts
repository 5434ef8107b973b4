import { group, sum } from 'd3-array';
import { COFFEE } from '../../simulation/prices';
import { dayOf, weekStart, type Day } from '../../simulation/time';
import { deliveredOrders, type World } from '../../simulation/world';
import { defineTable } from '../../table';

export const priceHistory = defineTable({
  name: 'price_history',
  description: 'One row per product and period of unchanged price and cost, in CHF without VAT.',
  rows: (world) =>
    world.products.flatMap(({ id, prices }) => prices.map((period) => ({ id, ...period }))),
  columns: {
    product_id: ['integer', 'The product; joins to products.', (p) => p.id],
    from_date: ['date', 'First day of the period.', (p) => p.from],
    to_date: ['date', 'First day after the period; NULL while current.', (p) => p.to],
    list_price: ['money', 'Regular price of one unit.', (p) => p.listPrice],
    price: ['money', 'Price charged, which is lower during a promotion.', (p) => p.price],
    unit_cost: ['money', 'What Gipfelkorb paid for one unit.', (p) => p.unitCost],
  },
  sortKey: ['product_id', 'from_date'],
});

interface CoffeeWeek {
  monday: Day;
  priceIndex: number;
  orderCount: number;
  units: number;
}

function countCoffeeWeeks(world: World): CoffeeWeek[] {
  const coffees = new Set(world.products.filter((p) => p.category === COFFEE).map(({ id }) => id));
  const byWeek = group(deliveredOrders(world), ({ orderedAt }) => weekStart(dayOf(orderedAt)));
  return [...world.coffeePriceIndex].map(([monday, priceIndex]) => {
    const orders = byWeek.get(monday) ?? [];
    const lines = orders.flatMap((order) => order.lines);
    const units = sum(lines, ({ productId, quantity }) => (coffees.has(productId) ? quantity : 0));
    return { monday, priceIndex, orderCount: orders.length, units };
  });
}

export const coffeeWeeks = defineTable({
  name: 'coffee_weeks',
  description: 'One row per week of the 2024–2025 test in which coffee prices were set at random.',
  rows: countCoffeeWeeks,
  columns: {
    week_date: ['date', 'Monday of the week.', (w) => w.monday],
    price_index: ['double', 'Coffee price as a share of list: 1, 0.9 or 0.8.', (w) => w.priceIndex],
    order_count: [
      'integer',
      'Delivered orders placed that week, with or without coffee.',
      (w) => w.orderCount,
    ],
    units: ['integer', 'Units of coffee in those orders.', (w) => w.units],
  },
  sortKey: ['week_date'],
});
