import { describe, expect, it } from 'vitest';
import { Report } from '../report';
import { fillFigure, type Figures } from './figures';
import { createRender } from './render';

const figures: Figures = {
  values: new Map(
    Object.entries({
      revenue: { num: '2102093.20' },
      share: -0.3724,
      tiny: -0.001,
      year: 2025,
      nothing: null,
      moment: { date: '2025-03-30 02:30:00' },
    }),
  ),
  tables: new Map([
    [
      'hubs',
      {
        columns: ['hub', 'platform', 'aov'],
        rows: [
          ['Bern', 'app', 90],
          ['Bern', 'web', 110],
          ['Zurich', 'app', 95],
        ],
      },
    ],
  ]),
  incomplete: false,
};

describe('figures', () => {
  it.each([
    ['{{revenue}}', '2,102,093.2'],
    ['{{ revenue:chf }}', 'CHF\u00A02,102,093'],
    ['{{revenue:chf2}}', 'CHF\u00A02,102,093.20'],
    ['{{revenue:short}}', '2.1 million'],
    ['{{share:%}}', '-37%'],
    ['{{share:abs:%1}}', '37.2%'],
    ['{{share:3}}', '-0.372'],
    ['{{tiny:0}}', '0'],
    ['{{year}}', '2025'],
    ['{{moment}}', '30 March 2025'],
    ['{{moment:month}}', 'March 2025'],
    ['{{moment:time}}', '02:30'],
    ['{{hubs[Zurich].aov}}', '95'],
    ['{{hubs[Bern, web].aov}}', '110'],
    ['{{hubs[#1].aov}}', '90'],
    ['{{hubs[#-1].hub}}', 'Zurich'],
  ])('%s reads %s', (reference, shown) => {
    expect(fillFigure(reference, figures, 'en')).toBe(shown);
  });

  it('follows the language, in Latin digits', () => {
    expect(fillFigure('{{share:abs:%1}}', figures, 'tr')).toBe('%37,2');
    expect(fillFigure('{{moment}}', figures, 'de')).toBe('30. März 2025');
    expect(fillFigure('{{year}}', figures, 'ar')).toBe('2025');
  });

  it.each([
    ['{{nothing}}', 'NULL'],
    ['{{revenue:eur}}', 'no number format'],
    ['{{hubs[Bern].aov}}', 'Several rows'],
    ['{{hubs[#4].aov}}', 'No row'],
    ['{{hubs[#1].fee}}', 'The columns are hub, platform, aov'],
    ['{{lab9.aov}}', 'named lab9'],
    ['{{revenue / 2}}', 'Write {{name}}'],
  ])('%s is refused', (reference, message) => {
    expect(() => fillFigure(reference, figures, 'en')).toThrow(message);
  });

  it('leaves braces inside code alone', () => {
    const render = createRender(figures, {
      report: new Report(),
      results: new Map(),
      translations: new Map(),
    });
    const code = "`{{ year }}`\n```sql\nFROM {{ ref('orders') }}\n```\n";
    expect(render({ text: `${code}{{year}}`, at: { file: '', line: 1 } })).toEqual({
      en: `${code}2025`,
    });
  });
});
