import type { MeasureBox, Notehead } from './geometry'
import { getPartId, type PageFormat } from './pageFormat'

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg'
const LABEL_BASELINE_X = 13
/** Dimensions of a tie in staff spaces. */
const TIE = { gap: 0.8, offset: 0.5, height: 0.9, thickness: 0.35, minLength: 1.4 }

function createSvgElement(name: string, attributes: Record<string, string>): SVGElement {
  const element = document.createElementNS(SVG_NAMESPACE, name)
  Object.entries(attributes).forEach(([key, value]) => element.setAttribute(key, value))
  return element
}

function drawTie(notehead: Notehead, startX: number, endX: number, space: number): SVGElement {
  const step = notehead.isTieAbove ? -space : space
  const y = notehead.y + TIE.offset * step
  const middleX = (startX + endX) / 2
  const innerY = y + TIE.height * step * Math.min(1, (endX - startX) / (3 * space))
  const outerY = innerY + TIE.thickness * step
  return createSvgElement('path', {
    class: 'score-half-tie',
    d: `M${startX} ${y}Q${middleX} ${outerY} ${endX} ${y}Q${middleX} ${innerY} ${startX} ${y}`,
  })
}

/** Draws the halves of the ties that cross a system break. */
function drawHalfTies({ noteheads, left, right }: MeasureBox, space: number): SVGElement[] {
  const ties: SVGElement[] = []
  for (const notehead of noteheads) {
    if (notehead.isTiedFromPreviousSystem) {
      const endX = notehead.x - TIE.gap * space
      ties.push(drawTie(notehead, Math.min(left, endX - TIE.minLength * space), endX, space))
    }
    if (notehead.isTiedToNextSystem) {
      const startX = notehead.x + TIE.gap * space
      ties.push(drawTie(notehead, startX, Math.max(right, startX + TIE.minLength * space), space))
    }
  }
  return ties
}

function drawPartLabels(xml: XMLDocument, { staves }: MeasureBox): SVGElement[] {
  const partIds = new Set(staves.map((staff) => getPartId(staff.xmlPartId)))
  return [...partIds].map((partId) => {
    const partStaves = staves.filter((staff) => getPartId(staff.xmlPartId) === partId)
    const centerY = (partStaves[0].top + partStaves[partStaves.length - 1].bottom) / 2
    const label = createSvgElement('text', {
      class: 'score-part-label',
      transform: `translate(${LABEL_BASELINE_X} ${centerY}) rotate(-90)`,
    })
    const scorePart = xml.getElementById(partStaves[0].xmlPartId)
    label.textContent = scorePart?.querySelector('part-abbreviation')?.textContent ?? ''
    return label
  })
}

/** Draws what OpenSheetMusicDisplay cannot, as a layer over its drawing of one system. */
export function drawDecorations(
  xml: XMLDocument,
  measures: MeasureBox[],
  format: PageFormat
): SVGElement {
  const layer = createSvgElement('svg', { class: 'score-decorations' })
  layer.append(...measures.flatMap((measure) => drawHalfTies(measure, format.staffSpacePx)))
  if (format.partLabels === 'rotated') layer.append(...drawPartLabels(xml, measures[0]))
  return layer
}
