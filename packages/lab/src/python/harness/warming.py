import pandas as pd


def warm_up() -> None:
    """Calls what most labs call: pandas imports, and the browser compiles, much of it on first use."""
    rows = pd.DataFrame({"id": [1, 2], "hub": ["a", "b"], "amount": [1.5, 2.5]})
    rows["month"] = pd.to_datetime(pd.Series(["2025-01-01", "2025-02-01"])).dt.to_period("M")
    rows = rows[rows["amount"] > 0].merge(rows[["id"]])
    rows.pivot_table(index="month", columns="hub", values="amount")
    str(rows.groupby("hub", as_index=False).agg(total=("amount", "sum")).sort_values("total"))
