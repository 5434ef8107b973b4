title: Data-Driven Decisions
area: foundations
level: beginner
free: true
summary: Go from a business question to a decision you can defend, writing your first SQL and Python on an online grocer's data.
outcomes:
  - Ask a table a question with your first SQL queries
  - Turn thousands of orders into a few numbers that matter
  - Spot a misleading average or an unfair comparison
  - Recommend a decision and say what the data cannot tell
lessons:
  - ask-a-table
  - rows-to-a-number
  - compared-with-what
  - averages-mislead
  - evidence-to-decision
