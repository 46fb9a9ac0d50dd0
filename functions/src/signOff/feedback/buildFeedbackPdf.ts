import { StandardFonts } from '@cantoo/pdf-lib';
import { markColors } from '../../../../core/theme';
import type { ObjectStore } from '../../storage/objectStore';
import { getTranslator } from '../../translations';
import type { ExportContent } from '../exportContent';
import { addThreadAnnotations } from './addThreadAnnotations';
import type { PointMark } from './markEntries';
import { openFeedbackDocument } from './openFeedbackDocument';

const NOTE_GRID_SIZE = 20;
const NOTE_GRID_INSET = 0.01;

/** Comments on the whole file become notes in rows from the top of the first page. */
function placeFileNote(noteIndex: number): PointMark {
  const column = noteIndex % NOTE_GRID_SIZE;
  const row = Math.floor(noteIndex / NOTE_GRID_SIZE) % NOTE_GRID_SIZE;
  return {
    kind: 'point',
    pageIndex: 0,
    color: markColors.yellow,
    geometry: {
      x: NOTE_GRID_INSET + column / NOTE_GRID_SIZE,
      y: NOTE_GRID_INSET + row / NOTE_GRID_SIZE,
    },
  };
}

export async function buildFeedbackPdf(
  objectStore: ObjectStore,
  content: ExportContent,
): Promise<Uint8Array> {
  const t = getTranslator(content.locale, 'viewer');
  const document = await openFeedbackDocument(objectStore, content);
  const pinFont = await document.embedFont(StandardFonts.HelveticaBold);
  let fileNoteCount = 0;
  for (const thread of content.threads) {
    const mark = thread.mark ?? placeFileNote(fileNoteCount++);
    const page = document.getPage(mark.pageIndex);
    addThreadAnnotations(t, page, pinFont, { ...thread, mark });
  }
  return document.save({ objectsPerTick: 1000 });
}
