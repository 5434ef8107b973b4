/** An edit to course 1, and the fault that the build must report at the line holding `at`. */
export interface Spoiler {
  file: string;
  edit: [old: string, replacement: string];
  at: string;
  fault: string;
}

const spoil = (file: string, edit: Spoiler['edit'], at: string, fault: string): Spoiler => ({
  file,
  edit,
  at,
  fault,
});

export const SPOILERS: Spoiler[] = [
  spoil(
    'ask-a-table/labs.md',
    ['list_price, product_name\nLIMIT 3', 'list_price DESC, product_name\nLIMIT 10'],
    '```sql starter',
    'The starter passes',
  ),
  spoil(
    'ask-a-table/labs.md',
    ['+ LIMIT 3', '+ LIMIT 5 + 5'],
    '```diff\n- LIMIT 10',
    'This wrong answer passes.',
  ),
  spoil(
    'ask-a-table/labs.md',
    ["+ 'coffee'", '+ coffee'],
    "```diff\n- 'Coffee'",
    'This wrong answer fails',
  ),
  spoil(
    'ask-a-table/labs.md',
    ['+ status', "+ hub = 'ZH' AND status"],
    '```diff\n- Zurich',
    'same rows as the other',
  ),
  spoil(
    'ask-a-table/labs.md',
    ['FROM orders\nLIMIT 10', 'FROM ___'],
    '```sql starter\nSELECT order_id',
    'The starter fails',
  ),
  spoil(
    'ask-a-table/labs.md',
    ['ORDER BY net_amount DESC, order_id', 'ORDER BY platform'],
    '```sql solution\nSELECT order_id',
    'The lab is unfair',
  ),
  spoil(
    'rows-to-a-number/labs.md',
    ['SELECT sum(net_amount)', 'SELECT total(net_amount)'],
    '```sql solution\n',
    'The solution fails',
  ),
  spoil('rows-to-a-number/labs.md', ['y=aov', 'y=price'], 'y=price', 'no column "price"'),
  spoil(
    'rows-to-a-number/labs.md',
    ['and `aov` (CHF', 'and that (CHF'],
    'The Zurich hub has',
    'output column in backticks: aov',
  ),
  spoil(
    'rows-to-a-number/labs.md',
    ['- order_count DESC', '- orders DESC'],
    '```diff\n- orders DESC',
    'does not hold: orders DESC',
  ),
  spoil(
    'evidence-to-decision/labs.md',
    ['  count(*) AS signups', '  1 AS signups'],
    '```sql solution chart=bar',
    'The twin gives the same result',
  ),
  spoil(
    'evidence-to-decision/labs.md',
    ['AND year(ordered_at) = 2024', 'AND year(ordered_at) = 1999'],
    '```sql solution chart=bar\nSELECT\n  coalesce',
    'returns no rows',
  ),
  spoil(
    'compared-with-what/labs.md',
    ['Hint: The month decides', 'Tip: The month decides'],
    '## 2',
    '2 hints, not 1',
  ),
  spoil(
    'compared-with-what/labs.md',
    ['solution chart=line', 'solution any-order'],
    'any-order',
    'any-order',
  ),
  spoil(
    'averages-mislead/labs.md',
    ['python solution anyorder', 'python solution'],
    'python solution chart',
    'add "anyorder"',
  ),
  spoil(
    'rows-to-a-number/lesson.md',
    ['{{unearned:chf}}', '{{unpaid:chf}}'],
    '{{unpaid',
    'No figure query returns',
  ),
  spoil(
    'evidence-to-decision/lesson.md',
    ['AS voucher_value', 'AS voucher_value, sum(net_amount) AS net_revenue_2025'],
    '```sql figures',
    'net_revenue_2025 is',
  ),
  spoil(
    'compared-with-what/lesson.md',
    ['## Pitfall', `${'word '.repeat(300)}\n\n## Pitfall`],
    '> "',
    'write 350 to 600',
  ),
  spoil(
    'ask-a-table/quiz.md',
    ['- [ ] The names of the columns', '- [ ] The names of the columns\n- [x] A fifth'],
    'A fifth',
    'key is out of range',
  ),
  spoil(
    'ask-a-table/quiz.md',
    ['[x] When two', '[ ] When two'],
    'When two',
    'Mark one, two or three',
  ),
  spoil('ask-a-table/quiz.md', [' Select all that apply.', ''], '## 5', 'Select all that apply'),
  spoil('rows-to-a-number/quiz.md', ['## 5', '## 5 retired'], '## 1', '5 quiz questions, not 4'),
  spoil(
    'rows-to-a-number/quiz.md',
    ['[x] 3', '[x] 3, which is one for each of the hubs'],
    '[x] 3',
    'length gives this key away',
  ),
  spoil('rows-to-a-number/exam.md', ['## 4', '## 3 again'], '## 3 again', 'Number 3 is taken'),
  spoil(
    'averages-mislead/exam.md',
    [
      'A hotel raised the price of both its standard rooms and its suites, which cost more. The mean price of a booked night then fell. What must have happened?\n- [x] Standard rooms took a larger share of nights',
      'One hub delivers faster than another in towns and also in the countryside, yet it is slower on average. Why?\n- [x] More of its trips are long rural ones',
    ],
    '## 5',
    'repeats the one at',
  ),
  spoil(
    'evidence-to-decision/exam.md',
    ['> Three times', '> It gets late. A number on its own is neither good nor bad. Three times'],
    '> It gets late',
    'This sentence also stands at',
  ),
];
