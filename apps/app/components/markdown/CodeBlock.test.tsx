import { render, screen } from '@testing-library/react-native';

import '@/src/i18n';
import { FIXED_COLOURS } from '@/src/theme/colours';

import { CodeBlock } from './CodeBlock';

it('does not grey out what follows // in SQL', () => {
  render(<CodeBlock code="SELECT n // 3 -- thirds" language="sql" />);
  expect(screen.getByText('3')).toHaveStyle({ color: FIXED_COLOURS['syntax-number'] });
  expect(screen.getByText('-- thirds')).toHaveStyle({ color: FIXED_COLOURS['syntax-comment'] });
});
