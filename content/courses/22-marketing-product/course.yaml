title: Marketing and Product Analytics
area: business
level: advanced
summary: Follow visitors from click to purchase, and separate the sales that marketing causes from those that it claims.
outcomes:
  - Compare acquisition cost with customer value
  - Find where and when a funnel leaks
  - Compare attribution models
  - Measure the incremental effect of a campaign
lessons:
  - acquisition-economics
  - funnels
  - attribution
  - engagement
  - incrementality
