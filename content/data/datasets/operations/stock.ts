import { simulateStock } from '../../simulation/stock';
import { defineTable } from '../../table';
import { perWorld } from '../per-world';

const stockOf = perWorld(simulateStock);

export const stockDays = defineTable({
  name: 'stock_days',
  description: 'One row per product, hub and day of 2025, for the 40 bestsellers of that year.',
  rows: (world) => stockOf(world).counts,
  columns: {
    product_id: ['integer', 'The product; joins to products.', (s) => s.productId],
    hub: ['text', 'Zurich, Bern or Lausanne.', (s) => s.hub],
    stock_date: ['date', 'The day.', (s) => s.day],
    opening: ['integer', 'Units in stock at the start of the day.', (s) => s.opening],
    received: ['integer', 'Units that came from the supplier.', (s) => s.received],
    sold: ['integer', 'Units delivered to customers.', (s) => s.sold],
    wasted: ['integer', 'Units thrown away.', (s) => s.wasted],
    closing: ['integer', 'Units left at the end of the day; 0 is a stock-out.', (s) => s.closing],
  },
  sortKey: ['product_id', 'hub', 'stock_date'],
});

export const purchaseOrders = defineTable({
  name: 'purchase_orders',
  description: 'One row per order to a supplier in 2025, for the products in stock_days.',
  rows: (world) => stockOf(world).purchaseOrders,
  columns: {
    po_id: ['integer', 'Identifies the purchase order.', (_, index) => index + 1],
    product_id: ['integer', 'The product; joins to products.', (p) => p.productId],
    hub: ['text', 'Hub that ordered: Zurich, Bern or Lausanne.', (p) => p.hub],
    supplier: ['text', 'Name of the supplier; each product has one.', (p) => p.supplier],
    placed_date: ['date', 'Day it was ordered.', (p) => p.placedDay],
    received_date: ['date', 'Day it arrived; NULL if still on its way.', (p) => p.receivedDay],
    quantity: ['integer', 'Units ordered, which all arrive together.', (p) => p.quantity],
  },
  sortKey: ['po_id'],
});
