title: The CHF 15,000 Decision
area: capstone
level: expert
summary: Three managers want the same budget. Take their question from raw data to a one-page executive recommendation.
outcomes:
  - Turn a vague question into one decision criterion
  - Audit and reconcile the data behind a decision
  - Value three investments by their incremental effect
  - Write a memo with evidence, risks and a stop rule
lessons:
  - frame-the-question
  - trust-the-data
  - voucher-case
  - coffee-case
  - capacity-case
  - executive-decision
