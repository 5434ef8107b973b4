import { defineTable } from '../../table';

export const slots = defineTable({
  name: 'slots',
  description: 'One row per delivery slot: a hub, a delivery day and a part of that day.',
  rows: (world) => world.slots,
  columns: {
    slot_id: ['integer', 'Identifies the slot.', (s) => s.id],
    hub: ['text', 'Zurich, Bern or Lausanne.', (s) => s.hub],
    slot_date: ['date', 'Day of delivery.', (s) => s.day],
    daypart: ['text', 'Part of the day: morning, afternoon or evening.', (s) => s.daypart],
    capacity: ['integer', 'Most orders the slot can take.', (s) => s.capacity],
    booked: ['integer', 'Orders delivered in the slot.', (s) => s.booked],
  },
  sortKey: ['slot_id'],
});

export const turnaways = defineTable({
  name: 'turnaways',
  description: 'One row per request for a slot that was already full.',
  rows: (world) => world.turnaways,
  columns: {
    turnaway_id: ['integer', 'Identifies the request.', (_, index) => index + 1],
    slot_id: ['integer', 'The full slot; joins to slots.', (t) => t.slot.id],
    customer_id: ['integer', 'Who asked; joins to customers.', (t) => t.customerId],
    order_id: [
      'integer',
      'The order they booked into another slot; NULL if the sale was lost.',
      (t) => t.orderId,
    ],
  },
  sortKey: ['turnaway_id'],
});

export const deliveries = defineTable({
  name: 'deliveries',
  description: 'One row per delivered order.',
  rows: (world) => world.deliveries,
  columns: {
    order_id: ['integer', 'The order; joins to orders.', (d) => d.orderId],
    slot_id: ['integer', 'The slot it went out in; joins to slots.', (d) => d.slot.id],
    driver_id: ['integer', 'The driver, who works for one hub.', (d) => d.driverId],
    distance_km: ['double', 'Road distance from the hub in kilometres.', (d) => d.distanceKm],
    due_at: ['timestamp', 'Latest time promised to the customer.', (d) => d.dueAt],
    delivered_at: ['timestamp', 'When it arrived; late if after due_at.', (d) => d.deliveredAt],
    rating: ['integer', 'Customer rating from 1 to 5 (best); NULL if not rated.', (d) => d.rating],
  },
  sortKey: ['order_id'],
});
