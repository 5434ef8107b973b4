export const uuid = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

function lesson(number: number) {
  const lab = (labNumber: number) => ({ id: uuid(10 * number + labNumber), number: labNumber });
  return { id: uuid(number), labs: [lab(1), lab(2)] as const };
}

export const LESSONS = [lesson(1), lesson(2)] as const;
export const START = Date.parse('2027-03-01T09:00:00Z');
export const YEAR = 365 * 86_400_000;

export const snippet = (number: number, code: string) => ({
  id: uuid(100 + number),
  name: `Snippet ${number}`,
  language: 'sql' as const,
  dataset_id: uuid(99),
  code,
  deleted: false,
});
