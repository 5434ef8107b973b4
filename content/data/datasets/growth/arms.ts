import type { Random } from '../../simulation/random';
import { DAY, type Moment } from '../../simulation/time';
import type { Arm, Centimes } from '../../simulation/world';
import { redrawUntil, sample } from '../planting';
import type { Device } from './visits';

// Who converts is already settled by the orders, so effects are planted by choosing the arms.

export interface Participant {
  visitorId: number;
  device: Device;
  assignedAt: Moment;
  convertedAt: Moment | null;
  revenue: Centimes;
}

export interface Assignment {
  participant: Participant;
  arm: Arm;
}

export type ArmDesign = (
  participants: Participant[],
  random: Random,
  start: Moment,
) => Assignment[];

const CHECKOUT_LIFT = 0.02;
const BANNER_TREATMENT_SHARE = 0.47;

/** Treatment's conversion minus control's, and its pooled z, from what was known before `until`. */
function compare(assignments: Assignment[], until = Infinity): { lift: number; z: number } {
  const size = { control: 0, treatment: 0 };
  const converted = { control: 0, treatment: 0 };
  for (const { participant, arm } of assignments) {
    if (participant.assignedAt < until) size[arm]++;
    if (participant.convertedAt !== null && participant.convertedAt < until) converted[arm]++;
  }
  const lift = converted.treatment / size.treatment - converted.control / size.control;
  const rate = (converted.control + converted.treatment) / (size.control + size.treatment);
  const error = Math.sqrt(rate * (1 - rate) * (1 / size.control + 1 / size.treatment));
  return { lift, z: lift / error };
}

const treated = (assignments: Assignment[]): Assignment[] =>
  assignments.filter(({ arm }) => arm === 'treatment');

/** Draws arms until they are accepted and their sizes are within one standard error of 50/50. */
function drawArms(
  participants: Participant[],
  isTreated: (participant: Participant) => boolean,
  accept: (assignments: Assignment[]) => boolean,
): Assignment[] {
  const { length } = participants;
  return redrawUntil(
    () =>
      participants.map((participant): Assignment => ({
        participant,
        arm: isTreated(participant) ? 'treatment' : 'control',
      })),
    (drawn) => accept(drawn) && Math.abs(2 * treated(drawn).length - length) < Math.sqrt(length),
  );
}

export const trueLift: ArmDesign = (participants, random) => {
  const rate = participants.filter((one) => one.convertedAt !== null).length / participants.length;
  const treatedRate = rate + CHECKOUT_LIFT / 2;
  const ifConverted = treatedRate / rate / 2;
  const ifNot = (1 - treatedRate) / (1 - rate) / 2;
  return drawArms(
    participants,
    ({ convertedAt }) => random.chance(convertedAt === null ? ifNot : ifConverted),
    (drawn) => Math.abs(compare(drawn).lift - CHECKOUT_LIFT) < 0.003,
  );
};

/** No effect, but Android fails to record some treated visitors who leave without buying. */
export const lostVisitors: ArmDesign = (participants, random) => {
  const all = drawArms(
    participants,
    () => random.chance(0.5),
    (drawn) => Math.abs(compare(drawn).z - 0.4) < 0.2,
  );
  const atRisk = treated(all).filter(
    ({ participant }) => participant.device === 'android' && participant.convertedAt === null,
  );
  const surplus = treated(all).length - BANNER_TREATMENT_SHARE * all.length;
  const lost = new Set(sample(random, atRisk, surplus / (1 - BANNER_TREATMENT_SHARE)));
  return all.filter((assignment) => !lost.has(assignment));
};

/** No effect, but an early look passes 1.96 while staying inside sequential boundaries. */
export const falseDawn: ArmDesign = (participants, random, start) =>
  drawArms(
    participants,
    () => random.chance(0.5),
    (drawn) => {
      const zAfterWeek = (week: number): number => compare(drawn, start + 7 * week * DAY).z;
      const early = Math.max(zAfterWeek(1), zAfterWeek(2));
      return early > 2.1 && early < 2.7 && zAfterWeek(3) < 1.8 && Math.abs(zAfterWeek(4)) < 0.85;
    },
  );
