import { TAB_PART_SUFFIX, type NotationLayout, type Timeline } from '@scorelark/client-core/score'

/** Everything besides the music that decides how a system is drawn. */
export interface PageFormat {
  widthPx: number
  staffSpacePx: number
  xmlPartIds: string[]
  staffCount: number
  /** Rotated labels leave a phone's width to the music. */
  partLabels: 'none' | 'rotated' | 'horizontal'
}

const MAX_PAGE_WIDTH_PX = 1200
const WIDE_PAGE_PX = 900
/** Fret numbers need a larger staff than noteheads do. */
const STAFF_SPACE_PX = { dense: 6, normal: 7, tab: 7.5 }
const WIDE_PAGE_BONUS_PX = 1.5
const DENSE_STAFF_COUNT = 4
const MARGIN_PX = 12
const LABEL_MARGIN_PX = 26
/** Distances in staff spaces. */
const MAX_SYSTEM_GAP = 4
const CLEF_WIDTH = 4
const HORIZONTAL_LABEL_WIDTH = 9

export function getPartId(xmlPartId: string): string {
  return xmlPartId.replace(TAB_PART_SUFFIX, '')
}

function chooseStaffSpacePx({ xmlPartIds, staffCount }: NotationLayout): number {
  if (xmlPartIds.some((id) => id.endsWith(TAB_PART_SUFFIX))) return STAFF_SPACE_PX.tab
  return staffCount >= DENSE_STAFF_COUNT ? STAFF_SPACE_PX.dense : STAFF_SPACE_PX.normal
}

export function choosePageFormat(layout: NotationLayout, viewportWidthPx: number): PageFormat {
  const isWide = viewportWidthPx >= WIDE_PAGE_PX
  const hasLabels = new Set(layout.xmlPartIds.map(getPartId)).size > 1
  const labelStyle = isWide ? 'horizontal' : 'rotated'
  return {
    widthPx: Math.min(viewportWidthPx, MAX_PAGE_WIDTH_PX),
    staffSpacePx: layout.zoom * (chooseStaffSpacePx(layout) + (isWide ? WIDE_PAGE_BONUS_PX : 0)),
    xmlPartIds: layout.xmlPartIds,
    staffCount: layout.staffCount,
    partLabels: hasLabels ? labelStyle : 'none',
  }
}

/** Returns the page margins in staff spaces. The left one has room for a brace. */
export function getMargins(format: PageFormat): { left: number; right: number; bottom: number } {
  const marginPx = format.widthPx >= WIDE_PAGE_PX ? 3 * MARGIN_PX : MARGIN_PX
  const leftPx = format.partLabels === 'rotated' ? LABEL_MARGIN_PX : marginPx + format.staffSpacePx
  return {
    left: leftPx / format.staffSpacePx,
    right: marginPx / format.staffSpacePx,
    bottom: Math.min(format.staffCount, MAX_SYSTEM_GAP),
  }
}

/** Returns the width that a system has for its measures, in staff spaces. */
export function getSystemWidth(format: PageFormat, timeline: Timeline): number {
  const { left, right } = getMargins(format)
  const keyWidth = Math.abs(timeline.measures[0].key.fifths)
  const labelWidth = format.partLabels === 'horizontal' ? HORIZONTAL_LABEL_WIDTH : 0
  return format.widthPx / format.staffSpacePx - left - right - labelWidth - CLEF_WIDTH - keyWidth
}

/** Returns `format`, with a smaller staff if a system of `minimumWidth` staff spaces needs that. */
export function fitPageFormat(
  format: PageFormat,
  timeline: Timeline,
  minimumWidth: number
): PageFormat {
  const excessWidth = minimumWidth - getSystemWidth(format, timeline)
  if (excessWidth <= 0) return format
  const pageWidth = format.widthPx / format.staffSpacePx
  return { ...format, staffSpacePx: format.widthPx / (pageWidth + excessWidth) }
}
