import type { CostSegment } from '../descriptions/listCostSegments';
import type { LabeledFigure } from '../descriptions/listUpfrontFigures';
import type { Notice } from '../descriptions/notice';
import { sumBy } from '../loan/arithmetic';

// Bounds from the stylesheet. Line lengths are in characters.
const FIXED_CONTENT_HEIGHT_PX = 240;
const NOTICE_PADDING_PX = 20;
const ENTRY_HEIGHT_PX = 20;
const LINE_HEIGHT_PX = 16;
const NOTICE_LINE_LENGTH = 105;
const COST_LABEL_LINE_LENGTH = 20;

function estimateNoticeHeight({ message = '' }: Notice): number {
  const lineCount = 1 + Math.ceil(message.length / NOTICE_LINE_LENGTH);
  return NOTICE_PADDING_PX + lineCount * LINE_HEIGHT_PX;
}

/** Returns an upper bound in CSS px, which decides how many table rows fit on page 1. */
export function estimateOverviewHeight(
  notices: readonly Notice[],
  terms: readonly LabeledFigure[],
  segments: readonly CostSegment[],
): number {
  const costLineCount =
    1 + sumBy(segments, ({ label }) => Math.ceil(label.length / COST_LABEL_LINE_LENGTH));
  const columnsHeightPx = Math.max(terms.length, costLineCount) * ENTRY_HEIGHT_PX;
  return FIXED_CONTENT_HEIGHT_PX + sumBy(notices, estimateNoticeHeight) + columnsHeightPx;
}
