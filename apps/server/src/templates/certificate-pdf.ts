import { buffer } from 'node:stream/consumers';
import type { Certificate } from '@datacairn/core/api';
import { PRODUCT_NAME } from '@datacairn/core/brand';
import {
  certificateLayout,
  type CertificateLayout,
  type Shape,
  type TextLine,
} from '@datacairn/core/certificate';
import { localise, type Locale } from '@datacairn/core/locale';
import { drawableName } from '@datacairn/core/names';
import PDFDocument from 'pdfkit';
import { drawTextLine } from './pdf-text';
import { translator } from './translate';

function drawShape(
  doc: PDFKit.PDFDocument,
  { d, fill, stroke, strokeWidth = 1, opacity = 1 }: Shape,
): void {
  doc.save().opacity(opacity);
  if (stroke) doc.strokeColor(stroke).lineWidth(strokeWidth).path(d).stroke();
  else doc.fillColor(fill).path(d).fill();
  doc.restore();
}

function drawCard(doc: PDFKit.PDFDocument, { card, scenery }: CertificateLayout): void {
  const gradient = doc
    .linearGradient(card.x1, card.y1, card.x2, card.y2)
    .stop(0, card.from)
    .stop(1, card.to);
  doc.save().fillColor(gradient).path(card.d).fill();
  doc.path(card.d).clip();
  for (const shape of scenery) drawShape(doc, shape);
  doc.restore();
}

function makeClickable(
  doc: PDFKit.PDFDocument,
  { text, x, y, align, size, maxWidth }: TextLine,
): void {
  doc.link(align === 'left' ? x : x - maxWidth, y - 1.5 * size, maxWidth, 2.5 * size, text);
}

export function certificatePdf(certificate: Certificate, locale: Locale): Promise<Buffer> {
  const t = translator(locale);
  const issued_name = drawableName(certificate.issued_name) || t('certificateDocument.holder');
  const layout = certificateLayout({ ...certificate, issued_name }, locale, t);
  const doc = new PDFDocument({
    size: [layout.width, layout.height],
    margin: 0,
    pdfVersion: '1.7',
    lang: locale,
    displayTitle: true,
    info: {
      Title: `${certificate.issued_name} · ${localise(certificate.course_title, locale)}`,
      Subject: t('certificateDocument.heading'),
      Author: PRODUCT_NAME,
      CreationDate: new Date(certificate.issued_at),
    },
  });

  drawCard(doc, layout);
  for (const shape of layout.shapes) drawShape(doc, shape);
  for (const line of layout.texts) {
    drawTextLine(doc, line);
    if (line.text === certificate.url) makeClickable(doc, line);
  }
  doc.end();
  return buffer(doc);
}
