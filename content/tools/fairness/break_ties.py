def _break_ties(backwards: bool) -> None:
    """Runs ahead of a solution. A call that names its own rule for ties is left as it is."""
    from collections.abc import Callable

    from pandas import DataFrame, Series

    def settled(method: Callable[..., object], **defaults: str) -> Callable[..., object]:
        def call(self: DataFrame | Series, *args: object, **options: object) -> object:
            if options.keys() & {"kind", "keep", "axis"}:
                return method(self, *args, **options)
            rows = self.iloc[::-1].copy() if backwards else self
            if options.get("inplace"):
                return self._update_inplace(call(self, *args, **options | {"inplace": False}))
            return method(rows, *args, **defaults, **options)

        return call

    for owner in DataFrame, Series:
        owner.sort_values = settled(owner.sort_values, kind="stable")
        owner.nlargest = settled(owner.nlargest)
        owner.nsmallest = settled(owner.nsmallest)
        owner.idxmax = settled(owner.idxmax)
        owner.idxmin = settled(owner.idxmin)
