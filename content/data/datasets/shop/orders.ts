import { defineTable } from '../../table';

export const orders = defineTable({
  name: 'orders',
  description: 'One row per order of any status. Amounts are in CHF, without VAT.',
  rows: (world) => world.orders,
  columns: {
    order_id: ['integer', 'Identifies the order.', (o) => o.id],
    customer_id: ['integer', 'Who ordered; joins to customers.', (o) => o.customer.id],
    customer_segment: [
      'text',
      'Kind of customer: single, family or business.',
      (o) => o.customer.segment,
    ],
    ordered_at: ['timestamp', 'When it was placed, in Swiss time.', (o) => o.orderedAt],
    delivery_date: [
      'date',
      'Day of delivery; NULL if cancelled or open.',
      (o) => o.slot?.day ?? null,
    ],
    status: ['text', 'Either delivered, cancelled or open (due in 2026).', (o) => o.status],
    platform: ['text', 'Where it was placed: app or web.', (o) => o.platform],
    payment_method: ['text', 'How it is paid: twint, card or invoice.', (o) => o.paymentMethod],
    hub: ['text', 'Warehouse that serves it: Zurich, Bern or Lausanne.', (o) => o.customer.hub],
    voucher_code: ['text', 'Voucher redeemed; NULL if none.', (o) => o.voucherCode],
    goods_amount: ['money', 'Quantity × unit price, summed over its lines.', (o) => o.goodsAmount],
    discount: ['money', 'Amount taken off by the voucher; 0 without one.', (o) => o.discount],
    delivery_fee: ['money', 'CHF 6.90 below CHF 100 of goods, otherwise 0.', (o) => o.deliveryFee],
    net_amount: ['money', 'Order value: goods − discount + delivery fee.', (o) => o.netAmount],
    cogs: ['money', 'Cost of goods sold: what Gipfelkorb paid for them.', (o) => o.cogs],
    fulfilment_cost: [
      'money',
      'Cost of picking, packing and delivering it.',
      (o) => o.fulfilmentCost,
    ],
  },
  sortKey: ['order_id'],
});

export const orderItems = defineTable({
  name: 'order_items',
  description: 'One row per product in an order, cancelled and open orders included.',
  rows: (world) => world.orders.flatMap(({ id, lines }) => lines.map((line) => ({ id, line }))),
  columns: {
    order_id: ['integer', 'The order; joins to orders.', ({ id }) => id],
    product_id: ['integer', 'The product; joins to products.', ({ line }) => line.productId],
    quantity: ['integer', 'Units ordered.', ({ line }) => line.quantity],
    unit_price: [
      'money',
      'Price charged for one unit that day, in CHF.',
      ({ line }) => line.unitPrice,
    ],
  },
  sortKey: ['order_id', 'product_id'],
});
