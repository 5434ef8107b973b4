title: Dashboards and Storytelling
area: business
level: intermediate
summary: Choose charts and comparisons that tell the truth at a glance, and lead with the answer.
outcomes:
  - Match the chart to the question
  - Build KPI tiles with fair comparisons
  - Guide a reader from overview to exception
  - Structure a finding for an executive
lessons:
  - choose-the-chart
  - kpi-tiles
  - honest-comparisons
  - overview-to-exception
  - lead-with-the-answer
