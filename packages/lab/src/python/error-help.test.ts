import type { LabLanguage } from '@datacairn/core/check';
import { explainError } from '@datacairn/core/error-help';
import { afterAll, describe, expect, it } from 'vitest';

import { createNodeEngine } from '../node';

const engine = createNodeEngine();
afterAll(() => engine.close());

const DATA = `
  CREATE TABLE products (id INTEGER, name VARCHAR, category VARCHAR, price DECIMAL(6,2));
  INSERT INTO products VALUES (1, 'Milk', 'Dairy', 1.80), (2, 'Rye', 'Bakery', 4.20);
  CREATE TABLE lines AS SELECT 1 AS id, 3 AS qty;`;
const dataset = await engine.datasetFromSql(DATA);

async function helpFor(language: LabLanguage, code: string) {
  const outcome = await engine.run({ language, dataset, code, variant: 'data' });
  if (outcome.kind !== 'error') throw new Error(`Expected an error, not ${outcome.kind}`);
  const help = explainError(language, outcome, code);
  return help && [help.key.replace('errorHelp.', ''), help.line, ...Object.values(help.params)];
}

describe("help for the real engines' errors", () => {
  it.each([
    ['SELECT name,\n  prise\nFROM products', ['unknownColumn', 2, 'prise']],
    ['SELECT "unit price" FROM products', ['unknownColumn', 1, 'unit price']],
    ['SELECT p.prise FROM products p', ['unknownColumn', 1, 'prise']],
    ['FROM products\nJOIN lines USING (qty)', ['unknownColumn', 2, 'qty']],
    ['SELECT 1\nFROM product', ['unknownTable', 2, 'product']],
    ['SELECT products.id FROM products p', ['unknownAlias', 1, 'products']],
    ['SELECT summ(price) FROM products', ['unknownFunction', 1, 'summ']],
    ['SELECT `name` FROM products', ['backticks', 1]],
    ['SELECT name\nFROM `products`', ['backticks', 2]],
    ['SELECT price', ['missingFrom', 1, 'price']],
    ['-- id\nSELECT lines.id,\n  id FROM products, lines', ['ambiguousColumn', 3, 'id']],
    ['SELECT count(*),\n  name FROM products', ['notGrouped', 2, 'name']],
    ['SELECT name FROM products GROUP BY 1\nHAVING price > 1', ['notGrouped', 2, 'price']],
    ['FROM products\nWHERE count(*) > 1', ['aggregateInWhere', 2]],
    ['FROM products WHERE rank() OVER () = 1', ['windowInFilter', 1]],
    ['SELECT max(sum(price)) FROM products', ['nestedAggregate', 1]],
    ['FROM products\nWHERE category = "Dairy"', ['doubleQuotedText', 2, 'Dairy']],
    ['FROM products WHERE category = „Dairy“', ['doubleQuotedText', 1, 'Dairy']],
    [`FROM products WHERE name IN ('Rye', "Milk")`, ['doubleQuotedText', 1, 'Milk']],
    ['FROM products WHERE name LIKE "M%"', ['doubleQuotedText', 1, 'M%']],
    ['FROM products WHERE name > 1', ['mixedTypes', 1]],
    ["FROM products\nWHERE name = 'Milk", ['unclosed', 2, "'"]],
    ['FROM products WHERE', ['unfinished', undefined]],
    ['SELCT 1', ['sqlSyntax', 1, 'SELCT']],
    ["SELECT error('rare')", undefined],
  ])('SQL: %s', async (code, help) => {
    expect(await helpFor('sql', code)).toEqual(help);
  });

  it.each([
    ["x = 1\nproducts['Price']", ['keyError', 2, 'Price']],
    ["products[['name', 'prise']]", ['keyError', 1, 'prise']],
    ["products[['prise']]", ['keyError', 1, 'prise']],
    ["products.groupby('name')['prise'].sum()", ['keyError', 1, 'prise']],
    ["products.groupby('name')[['id', 'prise']].sum()", ['keyError', 1, 'prise']],
    ["products.groupby('name').agg(n=('prise', 'sum'))", ['keyError', 1, 'prise']],
    ['products.loc[7]', ['keyError', 1, '7']],
    ["products['name', 'price']", ['singleBrackets', 1]],
    ['def f():\n    return prodcts\nf()', ['nameError', 2, 'prodcts']],
    ['products.prise', ['unknownAttribute', 1, 'prise']],
    ['if True:\nresult = 1', ['indentation', 2]],
    ['a = 1\n  b = 2', ['indentation', 2]],
    ['products[(products.id > 1) and (products.price > 2)]', ['seriesTruth', 1]],
    ['products[products.id > 1 & products.id < 3]', ['seriesBrackets', 1]],
    ["products[products.name == 'Rye' & products.price > 2]", ['seriesBrackets', 1]],
    ['result = len(products', ['unclosed', 1, '(']],
    ['if len(products) = 2:\n    pass', ['assignmentAsTest', 1]],
    ['for x in products\n    pass', ['pythonSyntax', 1]],
    ["name = input('Name? ')", ['input', 1]],
    ['from scipy import stats', ['missingLibrary', 1, 'scipy']],
    ['import js', ['missingLibrary', 1, 'js']],
    ['products.to_parquet()', ['missingLibrary', 1, 'pyarrow']],
    ['products.plot()', ['noPlots', 1]],
    ['import matplotlib.pyplot as plt', ['noPlots', 1]],
    ["pd.read_csv('products.csv')", ['noFiles', 1]],
    ['import sys\nsys.exit()', ['exit', 2]],
    ['def f():\n    f()\nf()', ['recursion', 2]],
    ["1 / 0  # KeyError: 'x'", undefined],
  ])('Python: %s', async (code, help) => {
    expect(await helpFor('python', code)).toEqual(help);
  });
});
