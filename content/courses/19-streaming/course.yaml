title: Stream Processing
area: bigdata
level: expert
summary: Get right answers from data that never ends and arrives late, twice or out of order.
outcomes:
  - Tell event time from processing time
  - Aggregate in tumbling, hopping and session windows
  - Set a watermark that balances speed and completeness
  - Deduplicate and join streams with bounded state
lessons:
  - logs-two-clocks
  - windows
  - watermarks
  - delivery-guarantees
  - stream-joins
