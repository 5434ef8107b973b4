import { sort } from 'd3-array';
import { randomStream } from '../../simulation/random';
import { required } from '../../simulation/required';
import { dayOf, momentOf, type Moment } from '../../simulation/time';
import { defineTable } from '../../table';
import { QUARTER_START } from '../fourth-quarter';
import { perWorld } from '../per-world';
import { drawCampaign, type Campaign } from './campaigns';
import { lastStepDealer, timeSteps, type TimedStep } from './funnel';
import { drawVisitors, type Visit } from './visits';

export interface WebSession extends Omit<Visit, 'endsAt'> {
  visitorId: number;
  customerId: number | null;
  startedAt: Moment;
  campaign: Campaign | null;
  steps: TimedStep[];
}

export interface WebEvent extends TimedStep {
  id: number;
  sessionId: number;
  visitorId: number;
}

/** In order of their start; a session's id is its position, counted from 1. */
export const sessionsOf = perWorld((world): WebSession[] => {
  const random = randomStream(world.seed, 'web-sessions');
  const visitors = sort(drawVisitors(world), ({ visits }) => visits[0]?.endsAt);
  const allVisits = visitors.flatMap(({ visits }) => visits);
  const lastStepOf = lastStepDealer(allVisits, random);

  const sessions = visitors.flatMap(({ customer, visits }, position) =>
    visits.map((visit, i): WebSession => {
      const earliest = visits[i - 1]?.endsAt ?? momentOf(QUARTER_START);
      const steps = timeSteps(lastStepOf(visit), { earliest, endsAt: visit.endsAt }, random);
      const isSignedUp = customer !== null && customer.signupDay <= dayOf(visit.endsAt);
      return {
        visitorId: position + 1,
        customerId: isSignedUp ? customer.id : null,
        startedAt: required(steps[0], 'a first step').at,
        device: visit.device,
        source: visit.source,
        campaign: drawCampaign(visit, random),
        order: visit.order,
        steps,
      };
    }),
  );
  return sort(sessions, (session) => session.startedAt);
});

export const eventsOf = perWorld((world): WebEvent[] => {
  const reached = sessionsOf(world).flatMap(({ steps, visitorId }, i) =>
    steps.map(({ step, at }) => ({ step, at, visitorId, sessionId: i + 1 })),
  );
  return sort(reached, (event) => event.at).map((event, i) => ({ id: i + 1, ...event }));
});

export const webSessions = defineTable({
  name: 'web_sessions',
  description: 'One row per visit to the app or website, October to December 2025.',
  rows: sessionsOf,
  columns: {
    session_id: ['integer', 'Identifies the visit; ids follow time.', (_, i) => i + 1],
    visitor_id: ['integer', 'The person, the same on all their devices.', (s) => s.visitorId],
    customer_id: ['integer', 'The customer; NULL without an account.', (s) => s.customerId],
    started_at: ['timestamp', 'When the visit began.', (s) => s.startedAt],
    device: ['text', 'ios or android (the app), or web.', (s) => s.device],
    source: ['text', 'direct, organic, email, or the paid search and social.', (s) => s.source],
    campaign_id: [
      'integer',
      'The campaign clicked; NULL if unpaid.',
      (s) => s.campaign?.id ?? null,
    ],
    order_id: ['integer', 'The order placed, of any status, or NULL.', (s) => s.order?.id ?? null],
  },
  sortKey: ['session_id'],
});

export const events = defineTable({
  name: 'events',
  description: 'One row per funnel step that a visit reached.',
  rows: eventsOf,
  columns: {
    event_id: ['integer', 'Identifies the event; ids follow time.', (event) => event.id],
    session_id: ['integer', 'The visit, as in web_sessions.', (event) => event.sessionId],
    event_at: ['timestamp', 'When the step was reached.', (event) => event.at],
    step: ['text', 'In order: visit, product, cart, checkout, purchase.', (event) => event.step],
  },
  sortKey: ['event_id'],
});
