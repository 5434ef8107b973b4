import { group, rollup, sort, sum } from 'd3-array';
import { randomStream, type Random } from './random';
import { HUBS } from './reference/cantons';
import { AISLES } from './reference/categories';
import { required } from './required';
import {
  FIRST_STOCK_DAY,
  restock,
  type Replenishment,
  type StockCount,
  type Supplier,
} from './restocking';
import type { Hub, World } from './world';

/** Invented wholesalers. */
const SUPPLIER_NAMES = [
  'Aaregrat Engros',
  'Brumecime Négoce',
  'Firnboden Handel',
  'Jurasillon Distribution',
  'Lindenfluh Logistik',
  'Rebhalm Grosshandel',
  'Seegrat Provisions',
  'Vettalago Ingrosso',
];
const PRODUCTS_PER_SUPPLIER = 5;
const UNRELIABLE_FAILURE_RATE = 0.4;

interface Place {
  productId: number;
  hub: Hub;
}

export interface Stock {
  counts: (Place & StockCount)[];
  /** In the order they were placed. */
  purchaseOrders: (Place & Replenishment & { supplier: string })[];
}

function drawSuppliers(random: Random): Supplier[] {
  const unreliable = random.pick(SUPPLIER_NAMES);
  return random.shuffled(SUPPLIER_NAMES).map((name) => ({
    name,
    leadDays: random.int(2, 3),
    failureRate: name === unreliable ? UNRELIABLE_FAILURE_RATE : 0,
  }));
}

/** The 2025 stock of the forty products with the most units delivered in that year. */
export function simulateStock({ seed, orders, products }: World): Stock {
  const random = randomStream(seed, 'stock');
  const suppliers = drawSuppliers(random);
  const deliveredLines = orders.flatMap(({ slot, lines }) =>
    slot && slot.day >= FIRST_STOCK_DAY ? lines.map((line) => ({ line, slot })) : [],
  );
  const unitsOf = (sales: typeof deliveredLines): number => sum(sales, ({ line }) => line.quantity);
  const salesByProduct = group(deliveredLines, ({ line }) => line.productId);
  const bestsellers = sort(
    products.map((product) => ({ product, sales: salesByProduct.get(product.id) ?? [] })),
    ({ sales }) => -unitsOf(sales),
  ).slice(0, suppliers.length * PRODUCTS_PER_SUPPLIER);

  const stock: Stock = { counts: [], purchaseOrders: [] };
  // Neighbours in the category tree share a supplier.
  sort(bestsellers, ({ product }) => product.categoryId).forEach(({ product, sales }, place) => {
    const supplier = required(suppliers[Math.floor(place / PRODUCTS_PER_SUPPLIER)], 'a supplier');
    const { wasteRate } = required(
      AISLES.find(({ name }) => name === product.category),
      'an aisle',
    );
    const sold = rollup(
      sales,
      unitsOf,
      ({ slot }) => slot.hub,
      ({ slot }) => slot.day,
    );
    for (const hub of HUBS) {
      const { counts, replenishments } = restock(random, {
        supplier,
        wasteRate,
        soldOn: (day) => sold.get(hub)?.get(day) ?? 0,
      });
      const productId = product.id;
      stock.counts.push(...counts.map((count) => ({ productId, hub, ...count })));
      stock.purchaseOrders.push(
        ...replenishments.map((order) => ({ productId, hub, supplier: supplier.name, ...order })),
      );
    }
  });
  return { ...stock, purchaseOrders: sort(stock.purchaseOrders, ({ placedDay }) => placedDay) };
}
