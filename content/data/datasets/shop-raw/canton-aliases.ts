import { required } from '../../simulation/required';
import { defineTable } from '../../table';

const NAMES: Readonly<Record<string, readonly string[]>> = {
  AG: ['Aargau', 'Argovie', 'Argovia'],
  AI: ['Appenzell Innerrhoden'],
  AR: ['Appenzell Ausserrhoden'],
  BE: ['Bern', 'Berne', 'Berna'],
  BL: ['Basel-Landschaft', 'Baselland', 'Bâle-Campagne'],
  BS: ['Basel-Stadt', 'Bâle-Ville'],
  FR: ['Fribourg', 'Freiburg'],
  GE: ['Genève', 'Genf', 'Geneva', 'Ginevra'],
  GL: ['Glarus'],
  GR: ['Graubünden', 'Grisons', 'Grigioni'],
  JU: ['Jura'],
  LU: ['Luzern', 'Lucerne'],
  NE: ['Neuchâtel', 'Neuenburg'],
  NW: ['Nidwalden'],
  OW: ['Obwalden'],
  SG: ['St. Gallen', 'Sankt Gallen', 'Saint-Gall'],
  SH: ['Schaffhausen', 'Schaffhouse'],
  SO: ['Solothurn', 'Soleure'],
  SZ: ['Schwyz'],
  TG: ['Thurgau', 'Thurgovie'],
  TI: ['Ticino', 'Tessin'],
  UR: ['Uri'],
  VD: ['Vaud', 'Waadt'],
  VS: ['Valais', 'Wallis', 'Vallese'],
  ZG: ['Zug', 'Zoug'],
  ZH: ['Zürich', 'Zurich', 'Zuerich', 'Zurigo'],
};

export function namesOfCanton(code: string): readonly string[] {
  return required(NAMES[code], `names for canton ${code}`);
}

export const cantonAliases = defineTable({
  name: 'canton_aliases',
  description: 'One row per known spelling of a canton, with the code that it stands for.',
  rows: () =>
    Object.entries(NAMES).flatMap(([code, names]) =>
      [code, ...names].map((spelling) => ({ spelling, code })),
    ),
  columns: {
    spelling: ['text', 'A name or code, in lower case.', (row) => row.spelling.toLowerCase()],
    canton: ['text', 'The two-letter code, as in cantons.', (row) => row.code],
  },
  sortKey: ['canton', 'spelling'],
});
