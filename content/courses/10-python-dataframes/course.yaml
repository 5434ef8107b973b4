title: Python and DataFrames
area: python
level: beginner
summary: Start Python from zero and learn pandas, the library in which much of the world's analysis is written.
outcomes:
  - Select, calculate and sort in a DataFrame
  - Filter rows with masks
  - Group and merge tables safely
  - Resample dates and reshape results
lessons:
  - variables-to-dataframes
  - masks
  - grouping
  - merging
  - dates-and-reshaping
