import { groups, rollup, sum } from 'd3-array';
import { apportion } from '../../simulation/apportion';
import { randomStream } from '../../simulation/random';
import { dayOf, monthStart, type Day } from '../../simulation/time';
import type { Centimes, World } from '../../simulation/world';
import { defineTable } from '../../table';
import { QUARTER_DAYS } from '../fourth-quarter';
import { CAMPAIGNS, type Campaign } from './campaigns';
import { sessionsOf } from './traffic';

interface CampaignDay {
  campaign: Campaign;
  day: Day;
  impressions: number;
  clicks: number;
  cost: Centimes;
}

function campaignDaysOf(world: World): CampaignDay[] {
  const random = randomStream(world.seed, 'campaign-days');
  const visits = rollup(
    sessionsOf(world),
    (sessions) => sessions.length,
    (session) => session.campaign,
    (session) => dayOf(session.startedAt),
  );
  const unpriced = CAMPAIGNS.flatMap((campaign) =>
    QUARTER_DAYS.map((day) => {
      const clicks = visits.get(campaign)?.get(day) ?? 0;
      const shown =
        ((clicks + random.uniform(0.1, 1)) / campaign.clickRate) * random.logNormal(1, 0.12);
      return { campaign, day, clicks, impressions: Math.ceil(shown) };
    }),
  );
  return groups(unpriced, (row) => monthStart(row.day)).flatMap(([month, rows]) => {
    const spent = sum(world.marketingSpend, (spend) => (spend.month === month ? spend.amount : 0));
    return apportion(
      spent,
      rows,
      (row) => row.clicks * row.campaign.relativeClickPrice * random.logNormal(1, 0.1),
    ).map(([row, cost]) => ({ ...row, cost }));
  });
}

export const campaignDays = defineTable({
  name: 'campaign_days',
  description: 'One row per advertising campaign and day, October to December 2025.',
  rows: campaignDaysOf,
  columns: {
    campaign_id: ['integer', 'Identifies the campaign.', (row) => row.campaign.id],
    campaign_name: ['text', 'What the marketing team calls it.', (row) => row.campaign.name],
    source: ['text', 'Where its ads run: search or social.', (row) => row.campaign.source],
    spend_date: ['date', 'The day on which the ads ran.', (row) => row.day],
    impressions: ['integer', 'How often an ad was shown.', (row) => row.impressions],
    clicks: ['integer', 'Visits that began with one of its ads.', (row) => row.clicks],
    cost: ['money', 'What the ads cost that day, in CHF.', (row) => row.cost],
  },
  sortKey: ['campaign_id', 'spend_date'],
});
