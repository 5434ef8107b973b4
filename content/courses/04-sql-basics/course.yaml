title: SQL Basics
area: sql
level: beginner
summary: Write queries from a blank page. Select, calculate, filter and sort, and get text, dates and missing values right.
outcomes:
  - Calculate new columns such as margin and unit price
  - Combine filters without surprises from AND and OR
  - Sort and page through results with ties settled
  - Work with NULL, CASE, text and dates
lessons:
  - select-calculate
  - filter-rows
  - sort-limit
  - null-case
  - text-dates
