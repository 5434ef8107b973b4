title: Data Models
area: foundations
level: beginner
summary: Learn how tables fit together, so that you can find your way around any database and trust what you count.
outcomes:
  - Find the grain and the key of an unknown table
  - Handle types and missing values without distorting a result
  - Follow relationships from customers to orders to products
  - Read a star schema of facts and dimensions
lessons:
  - grain-and-keys
  - types-and-missing
  - relationships
  - normalisation-history
  - facts-and-dimensions
