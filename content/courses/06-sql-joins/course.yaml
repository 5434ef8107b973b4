title: Joining Tables
area: sql
level: intermediate
summary: Combine tables with confidence, and catch the joins that silently drop rows or count them twice.
outcomes:
  - Choose between inner and outer joins
  - Find what is missing with anti-joins
  - Detect and repair totals inflated by fan-out
  - Use self, cross and range joins
lessons:
  - inner-joins
  - outer-joins
  - semi-and-anti
  - fan-out
  - self-cross-range
