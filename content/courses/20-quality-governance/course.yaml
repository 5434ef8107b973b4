title: Data Quality and Governance
area: bigdata
level: advanced
summary: Catch bad data before your readers do, and keep personal data owned, protected and audited.
outcomes:
  - Turn quality expectations into checks
  - Monitor freshness and volume
  - Measure the risk of re-identifying a person
  - Audit access against permissions
lessons:
  - quality-contracts
  - observability
  - ownership-retention
  - privacy
  - access-audits
