// Browsers have Intl.PluralRules; only phones need the neighbouring file.
export {};
