function words(list: string): string[] {
  return list.trim().split(/\s+/);
}

// Short lists on purpose: the SQL standard reserves `name`, `month` and `value`, which are columns here.
export const SQL_KEYWORDS = words(`
  all and anti as asc asof between by case cast cross cube current describe desc distinct else end
  except exclude exists explain filter following from full group grouping having ilike in inner
  intersect interval is join lateral left like limit not nulls offset on or order outer over
  partition pivot preceding qualify range recursive right rollup row rows sample select semi sets
  show summarize then try_cast unbounded union unpivot using values when where window with
`);

export const SQL_TYPES = words('bigint boolean date decimal double integer timestamp varchar');

export const SQL_FUNCTIONS = words(`
  abs any_value arg_max arg_min avg ceil coalesce concat corr count count_if cume_dist date_diff
  date_part date_trunc dayname dense_rank extract first_value floor greatest isodow lag last_value
  lead least length ln lower max median min ntile nullif percent_rank quantile_cont rank
  regexp_extract regexp_matches regexp_replace replace round row_number split_part sqrt stddev_samp
  strftime string_agg strptime substring sum trim unnest upper
`);

export const PANDAS_FUNCTIONS = words(`
  DataFrame Series Timedelta Timestamp concat crosstab cut date_range get_dummies merge qcut
  to_datetime to_numeric
`);

export const FRAME_MEMBERS = words(`
  abs agg apply assign astype between clip columns copy corr count cumsum describe diff drop
  drop_duplicates dropna dt dtypes duplicated fillna groupby head idxmax iloc isin isna loc map max
  mean median melt merge min nlargest notna nsmallest nunique pct_change pivot_table quantile query
  rank rename replace resample reset_index rolling round set_index shape shift size sort_index
  sort_values std str sum tail to_frame to_period transform unique unstack value_counts where
`);
