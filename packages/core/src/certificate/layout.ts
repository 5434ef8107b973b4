import type { Certificate } from '../api';
import { PRODUCT_NAME } from '../brand';
import { directionOf, localise, type Direction, type Locale } from '../locale';
import { COLOURS, logoTile, scenery } from './artwork';
import { fitSize, fitText, type FittedText } from './fit-text';
import { qrCode, roundedRectangle, type Box, type Point } from './paths';
import { certificateDate } from './sharing';
import type { CertificateLayout, TextLine } from './types';

type Wording = 'heading' | 'awardedTo' | 'forPassing' | 'issued' | 'code' | 'verify';
export type TranslateCertificate = (key: `certificateDocument.${Wording}`) => string;

/** A line as it stands on a left-to-right page. */
type Draft = Pick<TextLine, 'text' | 'y' | 'size' | 'colour'> & Partial<TextLine>;

const PAGE = { width: 841.89, height: 595.28 };
const CARD: Box = { x: 24, y: 24, width: PAGE.width - 48, height: 436 };
const MARGIN = 72;
const TEXT_WIDTH = PAGE.width - 2 * MARGIN;
/** Keeps the title off the mountains. */
const COURSE_WIDTH = 600;
const LOGO: Box = { x: MARGIN, y: 64, width: 46, height: 46 };
const QR: Box = { x: PAGE.width - MARGIN - 84, y: 484, width: 84, height: 84 };

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

function directionIn(text: string): Direction {
  return RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr';
}

/** One or two lines in white, centred on `middle`. */
function headline({ lines, size }: FittedText, middle: number, direction: Direction): Draft[] {
  return lines.map((text, index) => ({
    text,
    y: middle + size * (0.36 + 1.22 * (index - (lines.length - 1) / 2)),
    size,
    direction,
    font: 'bold',
    colour: COLOURS.paper,
  }));
}

function draftTexts(certificate: Certificate, locale: Locale, t: TranslateCertificate): Draft[] {
  const { issued_name: name, issued_at, code, url } = certificate;
  const course = localise(certificate.course_title, locale);
  const firstLetter = /\p{L}/u.exec(name)?.[0] ?? '';

  function eyebrow(text: string, size: number): Omit<Draft, 'y' | 'colour'> {
    const tracking = directionIn(text) === 'rtl' ? 0 : size / 16;
    return { text: text.toLocaleUpperCase(locale), size, tracking, font: 'bold' };
  }

  function fact(label: string, [x, y]: Point, value: Omit<Draft, 'y' | 'colour'>): Draft[] {
    const { maxWidth = 220 } = value;
    return [
      { ...eyebrow(label, 9), x, y, maxWidth, colour: COLOURS.inkMuted },
      { colour: COLOURS.ink, ...value, x, y: y + value.size + 6, maxWidth },
    ];
  }

  const date = certificateDate(issued_at, locale);
  const link = { text: url, size: 12, maxWidth: 590, colour: COLOURS.emerald };
  return [
    { text: PRODUCT_NAME, x: MARGIN + 60, y: 95, size: 22, font: 'bold', colour: COLOURS.paper },
    { ...eyebrow(t('certificateDocument.heading'), 15), y: 170, colour: COLOURS.paper },
    { text: t('certificateDocument.awardedTo'), y: 210, size: 16, colour: COLOURS.mint },
    ...headline(
      fitText(name, TEXT_WIDTH, { oneLine: 54, twoLines: 33 }),
      264,
      directionIn(firstLetter),
    ),
    { text: t('certificateDocument.forPassing'), y: 332, size: 16, colour: COLOURS.mint },
    ...headline(
      fitText(course, COURSE_WIDTH, { oneLine: 30, twoLines: 23 }),
      371,
      directionIn(course),
    ),
    ...fact(t('certificateDocument.issued'), [MARGIN, 493], { text: date, size: 16, font: 'bold' }),
    ...fact(t('certificateDocument.code'), [312, 493], { text: code, size: 16, font: 'mono' }),
    ...fact(t('certificateDocument.verify'), [MARGIN, 547], link),
  ];
}

/** The one design behind the app's artwork, the phones' PDF and the server's PDF. */
export function certificateLayout(
  certificate: Certificate,
  locale: Locale,
  t: TranslateCertificate,
): CertificateLayout {
  const isMirrored = directionOf(locale) === 'rtl';

  function place([x, y]: Point): Point {
    return [isMirrored ? PAGE.width - x : x, y];
  }

  function placeBox(box: Box): Box {
    return isMirrored ? { ...box, x: PAGE.width - box.x - box.width } : box;
  }

  function placeText({
    x = MARGIN,
    maxWidth = TEXT_WIDTH,
    tracking = 0,
    ...draft
  }: Draft): TextLine {
    return {
      font: 'regular',
      direction: directionIn(draft.text),
      ...draft,
      x: place([x, draft.y])[0],
      align: isMirrored ? 'right' : 'left',
      size: fitSize([draft.text], maxWidth - tracking * draft.text.length, draft.size),
      tracking,
      maxWidth,
    };
  }

  const [x1, y1] = place([CARD.x, CARD.y]);
  const [x2, y2] = place([CARD.x + CARD.width, CARD.y + CARD.height]);
  const gradient = { x1, y1, x2, y2, from: COLOURS.emerald, to: COLOURS.emeraldDeep };
  return {
    ...PAGE,
    paper: COLOURS.paper,
    card: { d: roundedRectangle(CARD, 32), ...gradient },
    scenery: scenery(place),
    shapes: [
      ...logoTile(placeBox(LOGO)),
      { d: qrCode(certificate.url, placeBox(QR)), fill: COLOURS.forest },
    ],
    texts: draftTexts(certificate, locale, t).map(placeText),
  };
}
