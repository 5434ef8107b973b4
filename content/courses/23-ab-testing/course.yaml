title: A/B Testing
area: business
level: expert
summary: Plan, check and read experiments, and avoid the traps that make false winners.
outcomes:
  - Size a test for the effect that matters
  - Report lift with its uncertainty
  - Catch sample-ratio mismatch and peeking
  - Sharpen a result with CUPED
lessons:
  - design-and-power
  - read-a-test
  - sample-ratio-mismatch
  - peeking
  - cuped
