title: Designing KPIs
area: foundations
level: beginner
summary: Choose measures that explain the business, define them so that everyone gets the same number, and set targets that resist gaming.
outcomes:
  - Break revenue into drivers that a team can move
  - Write metric definitions that hold up in a meeting
  - Pick the right denominator for a rate
  - Pair each target with a guardrail
lessons:
  - metric-trees
  - definitions-that-hold
  - ratios-denominators
  - leading-and-guardrails
  - targets-and-gaming
