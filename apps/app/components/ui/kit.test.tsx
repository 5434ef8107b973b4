import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Platform, StyleSheet } from 'react-native';

import { useFormat } from '@/src/i18n/use-format';
import { useShownLocale } from '@/src/i18n/use-locale';
import palette from '@/src/theme/palette.json';
import { loadPhoneStyles } from '@/test/phone-styles';

import { Avatar } from './Avatar';
import { Directed } from './Directed';
import { LeftToRight } from './LeftToRight';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

beforeEach(() => {
  loadPhoneStyles();
  useShownLocale.setState({ locale: 'en' });
});

test('text has its size, and the colour of each theme', () => {
  render(<Text>Orders</Text>);
  expect(screen.getByText('Orders')).toHaveStyle({
    fontSize: 16,
    lineHeight: 24,
    color: palette.light.ink.toLowerCase(),
  });
  act(() => colorScheme.set('dark'));
  expect(screen.getByText('Orders')).toHaveStyle({ color: palette.dark.ink.toLowerCase() });
});

test('a press shows, and the current step counts as selected', () => {
  render(<Touchable aria-current="step" onPress={jest.fn()} />);
  const step = screen.getByRole('button', { selected: true });
  fireEvent(step, 'pressIn');
  expect(StyleSheet.flatten(step.props.style).transform).toContainEqual({
    scaleX: expect.closeTo(0.96),
  });
});

// Phones swap left and right wherever the layout runs from the right.
test('in Arabic, English and code stand on the left of either layout', () => {
  useShownLocale.setState({ locale: 'ar' });
  render(
    <Directed direction="rtl">
      <Text variant="code">FROM orders</Text>
      <LeftToRight>
        <Text language="en">An untranslated lesson</Text>
      </LeftToRight>
    </Directed>,
  );
  expect(screen.getByText('FROM orders')).toHaveStyle({ textAlign: 'right' });
  expect(screen.getByText('An untranslated lesson')).toHaveStyle({ textAlign: 'left' });
});

test('Arabic runs from the right in a field, and after a Latin first word', () => {
  useShownLocale.setState({ locale: 'ar' });
  render(<TextField label="الاسم" hint="SQL لغة" />);
  expect(screen.getByLabelText('الاسم')).toHaveProp('textAlign', 'right');
  const hint = screen.getByText(Platform.OS === 'android' ? '\u200fSQL لغة' : 'SQL لغة');
  expect(hint).toHaveStyle({ writingDirection: 'rtl' });
});

test('capitals follow the language', () => {
  useShownLocale.setState({ locale: 'tr' });
  render(
    <>
      <Text variant="eyebrow">isim</Text>
      <Avatar name="ipek" size={48} />
    </>,
  );
  expect(screen.getByText('İSİM')).toBeOnTheScreen();
  expect(screen.getByText('İ', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['en', '12.3 MB'],
  ['fr', '12,3\u202fMo'],
  ['ar', '12.3 م.ب'],
] as const)('a size in %s is %s', (locale, size) => {
  useShownLocale.setState({ locale });
  expect(renderHook(useFormat).result.current.megabytes(12_340_000)).toBe(size);
});
