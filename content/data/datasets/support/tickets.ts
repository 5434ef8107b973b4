import { sort } from 'd3-array';
import { isLate } from '../../simulation/deliveries';
import { randomStream, type Random } from '../../simulation/random';
import { required } from '../../simulation/required';
import { DAY, HOUR, LAST_DAY, MINUTE, momentOf, type Moment } from '../../simulation/time';
import type { Delivery, Language, World } from '../../simulation/world';
import { defineTable } from '../../table';
import { francsText } from '../francs-text';
import { quota, sample } from '../planting';
import { writeSummary, type Topic } from './ticket-summaries';

const END = momentOf(LAST_DAY + 1);
const LONGEST_HESITATION = 150 * MINUTE;
const CHRISTMAS_RUSH = END - 21 * DAY;
const METHOD_NAMES = { twint: 'TWINT', card: 'card', invoice: 'invoice' };

interface TopicProfile {
  topic: Topic;
  count: number;
  medianHours: number;
  /** The topics that the AI takes it for, with their weights. */
  lookalikes: Record<Topic, number>;
}

const NONE = { late: 0, damaged: 0, missing: 0, payment: 0, other: 0 };

const PROFILES: TopicProfile[] = [
  {
    topic: 'late',
    count: 1_100,
    medianHours: 9,
    lookalikes: { ...NONE, missing: 6, other: 3, payment: 1 },
  },
  {
    topic: 'damaged',
    count: 800,
    medianHours: 26,
    lookalikes: { ...NONE, missing: 7, other: 2, late: 1 },
  },
  {
    topic: 'missing',
    count: 1_000,
    medianHours: 19,
    lookalikes: { ...NONE, late: 4, damaged: 3, payment: 3 },
  },
  {
    topic: 'payment',
    count: 600,
    medianHours: 62,
    lookalikes: { ...NONE, other: 6, missing: 3, late: 1 },
  },
  {
    topic: 'other',
    count: 500,
    medianHours: 32,
    lookalikes: { ...NONE, payment: 4, late: 3, missing: 2, damaged: 1 },
  },
];

interface Ticket {
  profile: TopicProfile;
  orderId: number | null;
  openedAt: Moment;
  language: Language;
  summary: string;
}

interface HandledTicket extends Ticket {
  closedAt: Moment | null;
  aiTopic: Topic;
  confidence: number;
}

function openTickets(world: World, random: Random): Ticket[] {
  const leavesEmail = quota(random, 1, 20);
  const open = (profile: TopicProfile, { orderId, dueAt, deliveredAt }: Delivery): Ticket => {
    const { customer, ...order } = required(world.orders[orderId - 1], 'the delivered order');
    const product = required(world.products[random.pick(order.lines).productId - 1], 'a product');
    const facts = {
      item: product.name,
      minutes: (deliveredAt - dueAt) / MINUTE,
      amount: francsText(order.netAmount),
      method: METHOD_NAMES[order.paymentMethod],
      city: customer.city,
    };
    return {
      profile,
      orderId: profile.topic === 'other' && random.chance(0.8) ? null : orderId,
      openedAt: deliveredAt + random.int(2 * MINUTE, LONGEST_HESITATION),
      language: customer.language,
      summary: writeSummary(profile.topic, facts, leavesEmail() ? customer.email : null, random),
    };
  };

  const deliveries = world.deliveries.filter((one) => one.deliveredAt + LONGEST_HESITATION < END);
  return PROFILES.flatMap((profile) => {
    const causes = profile.topic === 'late' ? deliveries.filter(isLate) : deliveries;
    return sample(random, causes, profile.count * world.scale).map((one) => open(profile, one));
  });
}

/** Too sure of itself, though less so when wrong. Never a whole percent, where bins would split. */
function drawConfidence(isRight: boolean, random: Random): number {
  const doubt = isRight ? random.gamma(0.9, 0.055) : random.gamma(1.7, 0.19);
  const percent = Math.max(30, 99 - Math.floor(doubt * 100));
  return (percent * 10 + random.int(1, 9)) / 1000;
}

function ticketsOf(world: World): HandledTicket[] {
  const random = randomStream(world.seed, 'tickets');
  const readsRight = {
    de: quota(random, 9, 10),
    fr: quota(random, 11, 15),
    it: quota(random, 7, 10),
  };
  const isShelved = quota(random, 1, 6);

  return sort(openTickets(world, random), (ticket) => ticket.openedAt).map((ticket) => {
    const { profile, openedAt, language } = ticket;
    const doneAt = openedAt + Math.ceil(random.logNormal(profile.medianHours, 0.9) * HOUR);
    const isOpen = (openedAt >= CHRISTMAS_RUSH && isShelved()) || doneAt >= END;
    const isRight = readsRight[language]();
    return {
      ...ticket,
      closedAt: isOpen ? null : doneAt,
      aiTopic: isRight ? profile.topic : random.choose(profile.lookalikes),
      confidence: drawConfidence(isRight, random),
    };
  });
}

export const tickets = defineTable({
  name: 'tickets',
  description: 'One row per support request, with the topic given by staff and by an AI model.',
  rows: ticketsOf,
  columns: {
    ticket_id: ['integer', 'Identifies the ticket; ids follow time.', (_, i) => i + 1],
    order_id: ['integer', 'The order concerned; NULL for general matters.', (t) => t.orderId],
    opened_at: ['timestamp', 'When the customer got in touch.', (t) => t.openedAt],
    closed_at: ['timestamp', 'When it was resolved; NULL while it is open.', (t) => t.closedAt],
    language: ['text', 'The language that the customer used: de, fr or it.', (t) => t.language],
    summary: ['text', 'A short note in English; some hold an e-mail address.', (t) => t.summary],
    topic: [
      'text',
      'Set by staff: late, damaged, missing, payment or other.',
      (t) => t.profile.topic,
    ],
    ai_topic: ['text', 'The topic that the AI model chose.', (t) => t.aiTopic],
    ai_confidence: ['double', 'How sure the model said it was, from 0 to 1.', (t) => t.confidence],
  },
  sortKey: ['ticket_id'],
});
