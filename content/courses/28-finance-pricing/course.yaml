title: Finance and Pricing
area: business
level: expert
summary: Speak the language of the finance team, from variances and margin bridges to prices and investments.
outcomes:
  - Explain actuals against a flexed budget
  - Work out unit economics and break-even
  - Split a change into price, volume and mix
  - Estimate elasticity and value a price change
lessons:
  - profit-and-loss
  - unit-economics
  - price-volume-mix
  - elasticity
  - price-and-invest
