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

export function choosePageFormat(layout: NotationLayout, viewportWidthPx: number): PageFormat {
  const isWide = viewportWidthPx >= WIDE_PAGE_PX
  const isDense = layout.staffCount >= DENSE_STAFF_COUNT
  const hasLabels = new Set(layout.xmlPartIds.map(getPartId)).size > 1
  const labelStyle = isWide ? 'horizontal' : 'rotated'
  return {
    widthPx: Math.min(viewportWidthPx, MAX_PAGE_WIDTH_PX),
    staffSpacePx: layout.zoom * ((isWide ? 8.5 : 7) - (isDense ? 1 : 0)),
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
