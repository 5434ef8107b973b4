title: ETL and ELT Pipelines
area: bigdata
level: advanced
summary: Build loads that cope with late, repeated and deleted data, and that are safe to run twice.
outcomes:
  - Refine raw data in layers and keep the rejects
  - Load incrementally without missing late changes
  - Replay a change feed into current state
  - Make a load idempotent and find the days to repair
lessons:
  - raw-to-refined
  - incremental-loads
  - change-data-capture
  - idempotency
  - orchestration
