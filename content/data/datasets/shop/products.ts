import { CATEGORIES } from '../../simulation/reference/categories';
import { defineTable } from '../../table';

export const categories = defineTable({
  name: 'categories',
  description: 'One row per node of the three-level category tree.',
  rows: () => CATEGORIES,
  columns: {
    category_id: ['integer', 'Identifies the category.', (c) => c.id],
    category_name: ['text', 'Name, unique across the tree.', (c) => c.name],
    parent_id: ['integer', 'The category above; NULL for the four roots.', (c) => c.parentId],
  },
  sortKey: ['category_id'],
});

export const products = defineTable({
  name: 'products',
  description: 'One row per product on offer, with its current price and cost.',
  rows: (world) => world.products,
  columns: {
    product_id: ['integer', 'Identifies the product.', (p) => p.id],
    product_name: ['text', 'Name in the shop, unique.', (p) => p.name],
    category_id: [
      'integer',
      'Its lowest-level category; joins to categories.',
      (p) => p.categoryId,
    ],
    category: ['text', 'Name of its second-level category, such as Coffee.', (p) => p.category],
    brand: ['text', 'Brand name; NULL for unbranded goods.', (p) => p.brand],
    tags: ['text', 'Labels separated by commas, such as chilled,swiss.', (p) => p.tags.join(',')],
    is_organic: ['boolean', 'True for organic products.', (p) => p.isOrganic],
    weight_g: ['integer', 'Weight of one unit in grams.', (p) => p.weightG],
    vat_class: ['text', 'VAT class: reduced or standard; see vat_rates.', (p) => p.vatClass],
    list_price: ['money', 'Current price of one unit in CHF, without VAT.', (p) => p.listPrice],
    unit_cost: ['money', 'What Gipfelkorb now pays for one unit, in CHF.', (p) => p.unitCost],
  },
  sortKey: ['product_id'],
});
