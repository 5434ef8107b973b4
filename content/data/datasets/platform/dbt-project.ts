export type Materialization = 'view' | 'table' | 'incremental';

/** Each has a source, `src_<name>`, and a staging view on it, `stg_<name>`. */
export const RAW_TABLES = [
  'orders',
  'order_items',
  'customers',
  'products',
  'deliveries',
  'payments',
  'web_sessions',
  'campaigns',
];

/** Parents come before their children. */
export const MODELS: [name: string, materialization: Materialization, parents: string][] = [
  ['int_order_lines', 'incremental', 'stg_order_items stg_products stg_orders'],
  ['int_order_payments', 'view', 'stg_orders stg_payments'],
  ['int_delivery_times', 'view', 'stg_deliveries stg_customers'],
  ['int_order_margins', 'table', 'int_order_lines int_order_payments stg_deliveries'],
  ['int_customer_orders', 'table', 'stg_customers stg_orders int_order_margins'],
  ['int_product_demand', 'view', 'stg_order_items stg_products'],
  ['int_visitor_journeys', 'table', 'stg_web_sessions stg_customers stg_campaigns'],
  ['int_campaign_clicks', 'view', 'stg_campaigns stg_web_sessions'],
  ['int_attributed_orders', 'table', 'int_visitor_journeys stg_orders int_campaign_clicks'],
  ['dim_customers', 'table', 'stg_customers int_customer_orders int_visitor_journeys'],
  ['dim_products', 'table', 'stg_products int_product_demand'],
  ['dim_campaigns', 'table', 'stg_campaigns int_campaign_clicks'],
  [
    'fct_orders',
    'incremental',
    'stg_orders int_order_margins int_order_payments int_delivery_times',
  ],
  ['fct_order_lines', 'incremental', 'int_order_lines dim_products'],
  ['fct_deliveries', 'incremental', 'int_delivery_times stg_deliveries'],
  ['fct_visits', 'incremental', 'stg_web_sessions int_visitor_journeys dim_campaigns'],
  ['mart_daily_revenue', 'table', 'fct_orders fct_order_lines src_payments'],
  ['mart_customer_value', 'table', 'dim_customers fct_orders int_attributed_orders'],
  ['mart_category_margins', 'table', 'fct_order_lines dim_products int_order_margins'],
  ['mart_hub_punctuality', 'table', 'fct_deliveries stg_customers'],
  ['mart_campaign_returns', 'table', 'int_attributed_orders fct_visits fct_orders src_campaigns'],
  [
    'mart_company_scorecard',
    'view',
    'mart_daily_revenue mart_customer_value mart_hub_punctuality mart_campaign_returns',
  ],
];

/** Named `<check>_<model>_<column>`, as dbt names them. */
export const GENERIC_TESTS: [check: string, model: string, column: string][] = [
  ['unique', 'stg_orders', 'order_id'],
  ['not_null', 'stg_orders', 'customer_id'],
  ['accepted_values', 'stg_orders', 'status'],
  ['not_null', 'stg_order_items', 'product_id'],
  ['unique', 'stg_customers', 'customer_id'],
  ['not_null', 'stg_customers', 'email'],
  ['unique', 'stg_products', 'product_id'],
  ['not_null', 'stg_deliveries', 'delivered_at'],
  ['accepted_values', 'stg_web_sessions', 'device'],
  ['unique', 'int_customer_orders', 'customer_id'],
  ['unique', 'dim_customers', 'customer_id'],
  ['unique', 'dim_products', 'product_id'],
  ['unique', 'fct_orders', 'order_id'],
  ['relationships', 'fct_orders', 'customer_id'],
  ['relationships', 'fct_order_lines', 'product_id'],
  ['unique', 'fct_deliveries', 'order_id'],
];

export const SINGULAR_TESTS: [name: string, model: string][] = [
  ['assert_no_negative_amounts', 'int_order_payments'],
  ['assert_no_future_dates', 'fct_visits'],
  ['assert_shares_sum_to_one', 'int_attributed_orders'],
  ['assert_totals_match_ledger', 'mart_daily_revenue'],
  ['assert_no_missing_days', 'mart_daily_revenue'],
  ['assert_rates_within_bounds', 'mart_hub_punctuality'],
];
