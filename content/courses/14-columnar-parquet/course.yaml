title: Columnar Storage and Parquet
area: bigdata
level: intermediate
summary: Look inside Parquet files and learn why the same query can read a whole table or almost none of it.
outcomes:
  - Estimate the bytes that a query scans
  - Read row groups, statistics and encodings
  - Predict which row groups a filter skips
  - Choose a sort order for a workload
lessons:
  - rows-versus-columns
  - inside-a-file
  - encodings
  - predicate-pushdown
  - choose-a-layout
