import type { Page, PictureWarning, TextRow } from './grammar/index.ts';
import type { OcrEngine } from './ocr/engine.ts';
import type { Band } from './picture/bands.ts';
import { areaOf, type Layout } from './picture/layout.ts';
import { isSubstantial, qualityWarnings, touchesFrame } from './picture/warnings.ts';
import { FIRST_VIEW, OTHER_VIEWS, readRow } from './read-row.ts';

/** The text of a layout, with the band that each row came from. */
export interface ScannedPage extends Required<Page> {
  bands: Band[];
}

/** Well above the longest ticket. It bounds the time that a page of a book can take. */
const MAX_ROWS = 90;

const countDigits = (text: string): number => text.replace(/\D/g, '').length;

export async function readPage(engine: OcrEngine, layout: Layout): Promise<ScannedPage> {
  const rows: TextRow[] = [];
  const bands: Band[] = [];
  const warnings: PictureWarning[] = qualityWarnings(layout);
  let cutOff = layout.bands.length > MAX_ROWS;
  for (const band of layout.bands.slice(0, MAX_ROWS)) {
    const row = { ...(await readRow(engine, layout, band, FIRST_VIEW)), area: areaOf(layout, band) };
    if (/[\p{L}\d]/u.test(row.text)) {
      rows.push(row);
      bands.push(band);
      cutOff ||= countDigits(row.text) > 5 && touchesFrame(layout, band);
    } else if (isSubstantial(layout, band)) {
      warnings.push({ kind: 'unreadInk', beforeRow: rows.length, area: row.area });
    }
  }
  if (cutOff) warnings.push({ kind: 'cutOff' });
  return { rows, bands, warnings };
}

/** Reads these rows in one more way each. False when every way has been tried. */
export async function lookAgain(
  engine: OcrEngine,
  layout: Layout,
  page: ScannedPage,
  rowIndexes: number[],
): Promise<boolean> {
  let looked = false;
  for (const index of rowIndexes) {
    const [row, band] = [page.rows[index], page.bands[index]];
    const view = OTHER_VIEWS[row?.otherViews?.length ?? 0];
    if (!row || !band || !view) continue;
    row.otherViews = [...(row.otherViews ?? []), await readRow(engine, layout, band, view)];
    looked = true;
  }
  return looked;
}
