title: Advanced Analytical SQL
area: sql
level: advanced
summary: Master the patterns that experienced analysts reach for, from pivots and streaks to prices at a moment in time.
outcomes:
  - Add subtotals and reshape tables with pivots
  - Find streaks with gaps and islands
  - Look up historical values with ASOF joins
  - Discover which products sell together
lessons:
  - subtotals-pivots
  - lists-patterns
  - gaps-islands
  - asof-joins
  - basket-analysis
