import type { Day, Moment } from './time';

/** The twin has another seed and a tenth of the customers. */
export type Variant = 'full' | 'twin';

/** Money is whole centimes, excluding VAT, so that sums are exact. */
export type Centimes = number;

export type Hub = 'Zurich' | 'Bern' | 'Lausanne';
export type Language = 'de' | 'fr' | 'it';
export type Segment = 'single' | 'family' | 'business';
export type Channel = 'organic' | 'search' | 'social' | 'referral' | 'voucher';
export type Platform = 'app' | 'web';
export type PaymentMethod = 'twint' | 'card' | 'invoice';
export type OrderStatus = 'delivered' | 'cancelled' | 'open';
export type Daypart = 'morning' | 'afternoon' | 'evening';
export type Arm = 'control' | 'treatment';
export type VatClass = 'reduced' | 'standard';

export interface Canton {
  code: string;
  name: string;
  language: Language;
  population: number;
  hub: Hub;
}

export interface Customer {
  id: number;
  fullName: string;
  email: string;
  signupDay: Day;
  birthYear: number | null;
  city: string;
  postcode: string;
  canton: string;
  hub: Hub;
  /** Road distance from the hub. */
  distanceKm: number;
  language: Language;
  segment: Segment;
  channel: Channel;
  referrerId: number | null;
}

export interface Category {
  id: number;
  name: string;
  parentId: number | null;
}

export interface PricePeriod {
  from: Day;
  /** Exclusive; null for the current period. */
  to: Day | null;
  listPrice: Centimes;
  price: Centimes;
  unitCost: Centimes;
}

export interface Product {
  id: number;
  name: string;
  /** The leaf category. */
  categoryId: number;
  /** The second-level category's name. */
  category: string;
  brand: string | null;
  tags: string[];
  isOrganic: boolean;
  weightG: number;
  vatClass: VatClass;
  /** Current list price and cost. */
  listPrice: Centimes;
  unitCost: Centimes;
  /** Oldest first, without gaps. */
  prices: PricePeriod[];
  /** Relative chance of entering a basket; 0 for products that never sell. */
  popularity: number;
}

export interface OrderLine {
  productId: number;
  quantity: number;
  unitPrice: Centimes;
  unitCost: Centimes;
}

export interface Order {
  id: number;
  customer: Customer;
  orderedAt: Moment;
  status: OrderStatus;
  /** Set for delivered orders only. */
  slot: Slot | null;
  platform: Platform;
  paymentMethod: PaymentMethod;
  voucherCode: string | null;
  lines: OrderLine[];
  goodsAmount: Centimes;
  discount: Centimes;
  deliveryFee: Centimes;
  netAmount: Centimes;
  cogs: Centimes;
  fulfilmentCost: Centimes;
}

export interface Slot {
  id: number;
  hub: Hub;
  day: Day;
  daypart: Daypart;
  capacity: number;
  booked: number;
}

export interface Turnaway {
  slot: Slot;
  customerId: number;
  /** The order booked into another slot; null when the sale was lost. */
  orderId: number | null;
}

export interface Delivery {
  orderId: number;
  slot: Slot;
  driverId: number;
  distanceKm: number;
  dueAt: Moment;
  deliveredAt: Moment;
  rating: number | null;
}

export interface Prospect {
  id: number;
  arm: Arm;
  customerId: number | null;
}

export interface MarketingSpend {
  month: Day;
  hub: Hub;
  amount: Centimes;
}

/**
 * Three years of Gipfelkorb, as `simulate(variant)` returns them; every dataset derives from it.
 * Lists with ids are in id order, counting from 1. Customer ids follow sign-up and order ids time.
 */
export interface World {
  variant: Variant;
  /** For `randomStream(world.seed, name)`. */
  seed: number;
  /** 1 at full size, 0.1 for the twin. */
  scale: number;
  products: Product[];
  /** Coffee's price as a share of list, by the Monday of each week of the price test. */
  coffeePriceIndex: Map<Day, number>;
  customers: Customer[];
  orders: Order[];
  slots: Slot[];
  turnaways: Turnaway[];
  /** One for each delivered order. */
  deliveries: Delivery[];
  prospects: Prospect[];
  /** By customer id, for everyone with a delivered order before the reminder test began. */
  reminderArms: Map<number, Arm>;
  /** Every month and hub; October to December 2025 total CHF 18,000 times `scale`. */
  marketingSpend: MarketingSpend[];
}

/** The orders that count towards every metric. */
export const deliveredOrders = ({ orders }: World): Order[] =>
  orders.filter(({ status }) => status === 'delivered');
