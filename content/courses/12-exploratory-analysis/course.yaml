title: Exploratory Analysis
area: python
level: intermediate
summary: Get to know a new dataset quickly, tell patterns from accidents, and track an anomaly to its source.
outcomes:
  - Describe a skewed distribution
  - Flag outliers with robust methods
  - Measure relationships and expose confounders
  - Locate an anomaly and size its cost
lessons:
  - distributions
  - outliers
  - relationships
  - confounding
  - chase-an-anomaly
