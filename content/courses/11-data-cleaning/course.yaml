title: Cleaning Data
area: python
level: intermediate
summary: Turn a messy export into tables that you can trust, and prove that the totals still add up.
outcomes:
  - Profile a file before changing it
  - Repair text, dates and amounts in mixed formats
  - Remove duplicates by a rule that you can explain
  - Reconcile cleaned data with control totals
lessons:
  - profile-first
  - repair-text
  - parse-values
  - duplicates
  - prove-it-clean
