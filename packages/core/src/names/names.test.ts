import { expect, test } from 'vitest';
import { drawableName, nameProblem, normaliseCode, normaliseEmail, undrawableCharacters } from '.';

test.each([
  ['A', null],
  ['김민수', null],
  ['می\u200Cرزا', null],
  [` ${'e\u0308'.repeat(60)}\n`, null],
  ['𠀋'.repeat(61), 'too_long'],
  [' \u00A0', 'empty'],
  ['\u200B\u3164', 'empty'],
  ['a\tb', 'forbidden_character'],
  ['a\u2066b', 'forbidden_character'],
])('the problem with the name %j is %s', (name, problem) => {
  expect(nameProblem(name)).toBe(problem);
});

test.each(['407 193', '407-193', '٤٠٧١٩٣', '۴۰۷۱۹۳', '４０７１９３', '\u200E407\u00A0193\n'])(
  '%j is the code 407193',
  (typed) => {
    expect(normaliseCode(typed)).toBe('407193');
  },
);

test('an address is trimmed and lower-cased', () => {
  expect(normaliseEmail(' IPEK@Example.test\u200F ')).toBe('ipek@example.test');
});

test.each(['a@Müller.test', 'a@mu\u0308ller.test', 'a@xn--mller-kva.test'])(
  '%s is one address',
  (typed) => {
    expect(normaliseEmail(typed)).toBe('a@xn--mller-kva.test');
  },
);

test.each([
  ["Zoë Müller-D'Arc", [], "Zoë Müller-D'Arc"],
  ['Ali تجريبي 测试 Име', [], 'Ali تجريبي 测试 Име'],
  ['Zoë 🎉🎉 Frei', ['🎉'], 'Zoë Frei'],
  ['김-민수', ['김', '민', '수'], ''],
])('of %s the PDF leaves out %j', (name, missing, printed) => {
  expect([undrawableCharacters(name), drawableName(name)]).toEqual([missing, printed]);
});
