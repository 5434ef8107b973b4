title: Subqueries and CTEs
area: sql
level: intermediate
summary: Solve long questions in short, named steps, and walk trees and chains with recursive queries.
outcomes:
  - Compare each row with a total or an average
  - Structure a long query as readable steps
  - Compare groups of customers with set operations
  - Walk category trees and referral chains
lessons:
  - subqueries
  - named-steps
  - set-operations
  - recursive-trees
  - recursive-chains
