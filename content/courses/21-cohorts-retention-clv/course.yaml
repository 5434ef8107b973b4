title: Cohorts, Retention and CLV
area: business
level: advanced
summary: Find out who comes back, when they leave and what a customer is really worth.
outcomes:
  - Build a cohort heat map that respects unobserved months
  - Segment customers by recency, frequency and spend
  - Estimate a survival curve from censored data
  - Calculate lifetime value and payback by channel
lessons:
  - cohort-tables
  - who-returns
  - customer-states
  - survival
  - lifetime-value
