import { randomStream } from '../../simulation/random';
import type { World } from '../../simulation/world';
import { defineTable } from '../../table';
import { mixedAmounts, mixedPackSizes, strayCaseOrSpaces, straySpaces } from './dirt';

type Field = 'id' | 'name' | 'category' | 'size' | 'price';

function exportProducts(world: World): Record<Field, string>[] {
  const random = randomStream(world.seed, 'raw-products');
  const writeName = straySpaces(random);
  const writeCategory = strayCaseOrSpaces(random);
  const writeSize = mixedPackSizes(random);
  const writeAmount = mixedAmounts(random);
  return world.products.map((product) => ({
    id: String(product.id),
    name: writeName(product.name),
    category: writeCategory(product.category),
    size: writeSize(product.weightG),
    price: writeAmount(product.listPrice),
  }));
}

export const rawProducts = defineTable({
  name: 'raw_products',
  description: 'The product export, all text, with one row per product.',
  rows: exportProducts,
  columns: {
    product_id: ['text', 'Identifies the product.', (row) => row.id],
    product_name: ['text', 'Name, at times with stray spaces.', (row) => row.name],
    category: ['text', 'Category, at times with stray case or spaces.', (row) => row.category],
    pack_size: ['text', 'Weight, written like 500 g, 0.5kg or 2x250g.', (row) => row.size],
    list_price: ['text', 'Price, like 4.50, CHF 4.50, 4,50 or 450 (centimes).', (row) => row.price],
  },
  sortKey: [],
});
