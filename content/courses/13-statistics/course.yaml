title: Statistics for Analysts
area: python
level: intermediate
summary: Say how sure you are. Build intervals, tests and regressions yourself and see why they work.
outcomes:
  - Put a confidence interval on a mean or a share
  - Bootstrap a statistic that has no simple formula
  - Test a difference and correct for many tests
  - Fit and question a regression line
lessons:
  - sampling-variation
  - confidence-intervals
  - bootstrap
  - hypothesis-tests
  - regression
