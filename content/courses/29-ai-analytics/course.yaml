title: AI in Analytics
area: business
level: expert
summary: Put AI to work without taking its word for anything. Audit its queries, answers and labels against the data.
outcomes:
  - Review generated SQL for silent errors
  - Compare assistants with a paired evaluation
  - Audit AI labels for gaps between languages
  - Decide which cases need human review
lessons:
  - review-generated-sql
  - evaluate-assistants
  - audit-labels
  - retrieval-and-privacy
  - human-review
