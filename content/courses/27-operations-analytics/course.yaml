title: Operations Analytics
area: business
level: advanced
summary: Keep vans punctual, shelves stocked and queues short by measuring what limits them.
outcomes:
  - Compare delivery performance fairly
  - Uncover demand that full capacity hides
  - Set safety stock and reorder points
  - Explain a support backlog with Little's law
lessons:
  - delivery-reliability
  - capacity
  - inventory
  - safety-stock
  - support-queues
