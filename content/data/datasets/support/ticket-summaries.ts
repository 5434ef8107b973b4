import type { Random } from '../../simulation/random';

export type Topic = 'late' | 'damaged' | 'missing' | 'payment' | 'other';

export interface Facts {
  item: string;
  minutes: number;
  amount: string;
  method: string;
  city: string;
}

// Topics share words on purpose (refund, driver, bag), so that retrieval by words is imperfect.
const COMPLAINTS: Record<Topic, (facts: Facts) => string[]> = {
  late: ({ item, minutes, city }) => [
    `Delivery arrived ${minutes} minutes late.`,
    `The driver came ${minutes} minutes after the slot had ended.`,
    `Waited at home in ${city} but the van was ${minutes} minutes behind schedule.`,
    `Order was delayed by ${minutes} minutes and no message was sent.`,
    `The app showed the order on time, yet it came ${minutes} minutes late.`,
    `Late delivery in ${city}; the customer had to leave before the driver arrived.`,
    `Needed the ${item} for guests, but the order arrived too late.`,
    `Missed an appointment while waiting ${minutes} minutes for the van.`,
    `Tracking stopped near ${city} and the bags came long after the booked slot.`,
    `Paid for a booked slot and still had a delay of ${minutes} minutes.`,
  ],
  damaged: ({ item }) => [
    `The ${item} arrived damaged.`,
    `Packaging of the ${item} was torn open.`,
    `The ${item} got crushed at the bottom of the bag.`,
    `The driver dropped a bag and the ${item} cannot be used.`,
    `Something leaked in the van and soaked the ${item}.`,
    `Seal on the ${item} was broken on delivery.`,
    `Sent a photo of the ${item} with a dented, split pack.`,
    `Heavy goods were packed on top of the ${item}.`,
    `One bag was wet and ripped, and part of the ${item} was gone.`,
    `The ${item} came in poor condition and went in the bin.`,
  ],
  missing: ({ item, city }) => [
    `The ${item} was missing from the order.`,
    `Charged for the ${item}, which was not in the bag.`,
    `One bag never arrived; it held the ${item}.`,
    `The receipt lists the ${item} but the driver did not bring it.`,
    `Received less of the ${item} than ordered.`,
    `Got another product in place of the ${item}.`,
    `Order arrived incomplete, without the ${item}.`,
    `The app says delivered, but a bag was not at the door in ${city}.`,
    `Still waiting for the ${item}; the rest of the delivery came.`,
    `Could not find the ${item} when unpacking.`,
  ],
  payment: ({ item, amount, method }) => [
    `Charged twice for an order of CHF ${amount}.`,
    `Payment by ${method} showed as failed, but CHF ${amount} left the account.`,
    `Does not understand the total of CHF ${amount} on the receipt.`,
    `Got a reminder although CHF ${amount} was already paid by ${method}.`,
    `The price charged for the ${item} differs from the one in the app.`,
    `Still waiting for a refund that was promised for the ${item}.`,
    `Wants to switch from ${method} to another way to pay for this order.`,
    `Needs a receipt with VAT for the payment of CHF ${amount}.`,
    `Checkout froze while confirming the ${method} payment.`,
    `Asks when a delivery fee is added to the bill.`,
  ],
  other: ({ item, city }) => [
    `Cannot sign in to the app after changing phones.`,
    `Wants to change the delivery address to a new flat in ${city}.`,
    `Asks where the ${item} comes from.`,
    `Asks whether later delivery slots are planned for ${city}.`,
    `Would like to stop the newsletter.`,
    `Praises the friendly driver in ${city}.`,
    `Asks how to return empty bags and bottles.`,
    `Could not find the ${item} with the search in the app.`,
    `Requests a copy of the data stored in the account.`,
    `Suggests a larger pack of the ${item}.`,
  ],
};

const OPENINGS = [
  'Phone call.',
  'From the chat.',
  'Contact form.',
  'Second message about this.',
  'Regular customer.',
  'Marked urgent.',
];
const REQUESTS = ['Wants a call back.', 'Expects an answer today.', 'Says there is no hurry.'];
const DEMANDS = [
  'Asks for a refund.',
  'Would accept a credit on the next order.',
  'Says this has happened before.',
  'Is thinking of closing the account.',
  'Wants an explanation.',
];

/** An agent's note on a ticket, in English whatever language the customer used. */
export function writeSummary(
  topic: Topic,
  facts: Facts,
  email: string | null,
  random: Random,
): string {
  const closings = topic === 'other' ? REQUESTS : [...REQUESTS, ...DEMANDS];
  const sentences = [
    random.chance(0.35) && random.pick(OPENINGS),
    random.pick(COMPLAINTS[topic](facts)),
    random.chance(0.6) && random.pick(closings),
    email && random.pick([`Reply to ${email} please.`, `Wrote from ${email} this time.`]),
  ];
  return sentences.filter(Boolean).join(' ');
}
