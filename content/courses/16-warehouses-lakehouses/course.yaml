title: Warehouses and Lakehouses
area: bigdata
level: advanced
summary: Design tables that remember their history, and travel through the snapshots of a lakehouse.
outcomes:
  - Design facts and dimensions that work together
  - Build a slowly changing dimension
  - Report what was true at any past moment
  - Plan compaction and safe file clean-up
lessons:
  - dimensional-design
  - changing-dimensions
  - point-in-time
  - time-travel
  - table-maintenance
