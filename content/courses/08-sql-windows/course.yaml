title: Window Functions
area: sql
level: intermediate
summary: Rank, compare and accumulate without losing a single row. This is the SQL that analyst interviews ask for.
outcomes:
  - Calculate shares within groups
  - Find the top few in every category
  - Measure change on the month and on the year
  - Build running totals, moving averages and deciles
lessons:
  - partitions
  - ranking
  - lag-lead
  - frames
  - distributions
