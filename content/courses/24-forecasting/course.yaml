title: Forecasting
area: business
level: expert
summary: Build forecasts from first principles, and find out honestly whether they beat a simple baseline.
outcomes:
  - Separate trend from season
  - Judge a forecast against a seasonal baseline
  - Build exponential smoothing and regression forecasts
  - Backtest models and their intervals
lessons:
  - trend-and-season
  - baselines
  - smoothing
  - regression-forecasts
  - backtesting
