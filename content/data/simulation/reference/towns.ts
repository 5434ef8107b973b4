import { required } from '../required';
import type { Canton, Language } from '../world';
import { CANTONS } from './cantons';

export interface Town {
  name: string;
  canton: Canton;
  postcodes: readonly number[];
  /** Approximate road distance from the canton's hub. */
  distanceKm: number;
  /** Relative share of that hub's customers. */
  weight: number;
  language: Language;
}

type Row = [
  canton: string,
  name: string,
  postcodes: number[],
  distanceKm: number,
  weight: number,
  languageUnlikeCanton?: Language,
];

/** Appenzell Innerrhoden is left out, so that one canton has no customers. */
const ROWS: Row[] = [
  ['ZH', 'Zürich', [8001, 8003, 8004, 8005, 8006, 8008, 8032, 8037, 8048, 8050], 5, 230],
  ['ZH', 'Winterthur', [8400, 8404, 8406], 26, 75],
  ['ZH', 'Uster', [8610], 21, 32],
  ['ZH', 'Dübendorf', [8600], 10, 30],
  ['ZH', 'Dietikon', [8953], 12, 26],
  ['ZH', 'Wädenswil', [8820], 25, 22],
  ['ZH', 'Bülach', [8180], 21, 20],
  ['ZH', 'Küsnacht', [8700], 9, 18],
  ['ZH', 'Horgen', [8810], 18, 20],
  ['LU', 'Luzern', [6003, 6004, 6005], 52, 62],
  ['LU', 'Kriens', [6010], 56, 20],
  ['LU', 'Sursee', [6210], 66, 12],
  ['SG', 'St. Gallen', [9000, 9008], 85, 55],
  ['SG', 'Rapperswil', [8640], 38, 24],
  ['SG', 'Wil', [9500], 57, 20],
  ['TG', 'Frauenfeld', [8500], 45, 28],
  ['TG', 'Kreuzlingen', [8280], 70, 20],
  ['ZG', 'Zug', [6300], 33, 32],
  ['ZG', 'Baar', [6340], 30, 18],
  ['SZ', 'Schwyz', [6430], 58, 14],
  ['SZ', 'Einsiedeln', [8840], 41, 14],
  ['SH', 'Schaffhausen', [8200], 51, 22],
  ['GR', 'Chur', [7000], 120, 24],
  ['GR', 'Landquart', [7302], 104, 8],
  ['GL', 'Glarus', [8750], 70, 8],
  ['AR', 'Herisau', [9100], 80, 9],
  ['NW', 'Stans', [6370], 65, 8],
  ['OW', 'Sarnen', [6060], 74, 7],
  ['UR', 'Altdorf', [6460], 77, 6],
  ['TI', 'Lugano', [6900], 205, 42],
  ['TI', 'Bellinzona', [6500], 180, 24],
  ['TI', 'Locarno', [6600], 198, 12],
  ['BE', 'Bern', [3006, 3007, 3008, 3011, 3012, 3014, 3018], 4, 125],
  ['BE', 'Köniz', [3098], 6, 32],
  ['BE', 'Thun', [3600, 3604], 30, 36],
  ['BE', 'Biel', [2502, 2503], 40, 32],
  ['BE', 'Burgdorf', [3400], 24, 16],
  ['BE', 'Langenthal', [4900], 47, 13],
  ['BE', 'Münsingen', [3110], 15, 13],
  ['BE', 'Saint-Imier', [2610], 66, 5, 'fr'],
  ['BS', 'Basel', [4051, 4053, 4055, 4057, 4058], 97, 66],
  ['BS', 'Riehen', [4125], 101, 8],
  ['BL', 'Liestal', [4410], 82, 20],
  ['BL', 'Allschwil', [4123], 101, 22],
  ['BL', 'Muttenz', [4132], 92, 16],
  ['SO', 'Solothurn', [4500], 40, 26],
  ['SO', 'Olten', [4600], 68, 24],
  ['AG', 'Aarau', [5000], 82, 36],
  ['AG', 'Baden', [5400], 104, 32],
  ['AG', 'Zofingen', [4800], 64, 18],
  ['AG', 'Lenzburg', [5600], 89, 16],
  ['VD', 'Lausanne', [1003, 1004, 1005, 1006, 1007, 1010, 1018], 4, 110],
  ['VD', 'Renens', [1020], 5, 20],
  ['VD', 'Morges', [1110], 14, 20],
  ['VD', 'Nyon', [1260], 40, 20],
  ['VD', 'Vevey', [1800], 20, 18],
  ['VD', 'Montreux', [1820], 29, 18],
  ['VD', 'Yverdon-les-Bains', [1400], 37, 20],
  ['GE', 'Genève', [1201, 1202, 1203, 1205, 1206, 1207], 63, 85],
  ['GE', 'Carouge', [1227], 68, 15],
  ['GE', 'Meyrin', [1217], 63, 14],
  ['FR', 'Fribourg', [1700], 73, 30],
  ['FR', 'Bulle', [1630], 52, 16],
  ['FR', 'Murten', [3280], 65, 7, 'de'],
  ['NE', 'Neuchâtel', [2000], 73, 24],
  ['NE', 'La Chaux-de-Fonds', [2300], 94, 14],
  ['VS', 'Sion', [1950], 95, 22],
  ['VS', 'Martigny', [1920], 70, 14],
  ['VS', 'Brig', [3900], 148, 7, 'de'],
  ['JU', 'Delémont', [2800], 150, 11],
];

export const TOWNS: readonly Town[] = ROWS.map(
  ([code, name, postcodes, distanceKm, weight, language]) => {
    const canton = required(
      CANTONS.find((candidate) => candidate.code === code),
      `the canton ${code}`,
    );
    return { name, canton, postcodes, distanceKm, weight, language: language ?? canton.language };
  },
);
