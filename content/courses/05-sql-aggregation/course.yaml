title: Aggregating with SQL
area: sql
level: beginner
summary: Condense thousands of rows into the totals, shares and trends that a business runs on.
outcomes:
  - Count, sum and average at the right level
  - Group rows and filter the groups
  - Put several measures side by side with conditional aggregates
  - Follow medians and percentiles over weeks and months
lessons:
  - summaries
  - groups
  - having
  - conditional-aggregates
  - time-and-quantiles
