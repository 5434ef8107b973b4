import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import '@/src/i18n';

import { ResultView } from './ResultView';

const table = {
  columns: ['hub', 'revenue'],
  rows: [
    ['Bern', { num: '12.50' }],
    ['Zurich', { num: '30.00' }],
  ],
};

function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 350, height: 300 } };
  for (const view of screen.root.findAll(
    ({ type, props }) => String(type) === 'View' && props.onLayout,
  )) {
    fireEvent(view, 'layout', { nativeEvent });
  }
}

test('a chart is drawn on a phone, with its table one press behind it', async () => {
  render(<ResultView table={table} chart={{ kind: 'bar', x: 'hub', y: ['revenue'] }} />);
  layOut();
  const chart = await screen.findByLabelText(/^Bar chart: revenue by hub/);
  const shapes = chart
    .findAllByType(Path)
    .map(({ props }) => props.d)
    .join('');
  expect(shapes.match(/z/g)).toHaveLength(2);

  fireEvent.press(screen.getByLabelText('Table'));
  layOut();
  expect(await screen.findByText('12.50')).toBeOnTheScreen();
});
