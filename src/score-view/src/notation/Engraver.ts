import type { Measure } from '@scorelark/client-core/score'
import { ChordSymbolEnum, OpenSheetMusicDisplay, type EngravingRules } from 'opensheetmusicdisplay'
import { createDiv, setPixelStyle } from '../dom'
import { drawDecorations } from './decorations'
import type { MeasureBox } from './geometry'
import { tagNotes } from './noteTags'
import { getMargins, type PageFormat } from './pageFormat'
import { readGeometry } from './readGeometry'
import warmUpXml from './warm-up.musicxml?raw'

/** The drawing of one system. */
export interface Engraving {
  element: HTMLElement
  heightPx: number
  measures: MeasureBox[]
}

const OSMD_STAFF_SPACE_PX = 10
const CACHE_SIZE = 48

/** Measures that are wider than estimated are drawn tighter, and then smaller, to fit one line. */
const FITTING_ATTEMPTS = [
  { measurePadding: 4.5, scale: 1 },
  { measurePadding: 1.5, scale: 1 },
  { measurePadding: 1.5, scale: 0.9 },
  { measurePadding: 1.5, scale: 0.8 },
]

/** Distances are in staff spaces. */
const ENGRAVING_RULES: Partial<EngravingRules> = {
  PageTopMargin: 1,
  SystemLeftMargin: 0,
  SystemRightMargin: 0,
  StaffDistance: 5,
  BetweenStaffDistance: 5,
  MinSkyBottomDistBetweenStaves: 1,
  // The measures of a system are already chosen, so this minimum only keeps it from breaking again.
  VoiceSpacingMultiplierVexflow: 0.55,
  MeasureNumberLabelHeight: 1.6,
  ChordSymbolTextHeight: 2.2,
  InstrumentLabelTextHeight: 1.8,
  PercussionOneLineCutoff: 0,
  RenderStringNumbersClassical: false,
  TabBeamsRendered: false,
  TupletNumbersInTabs: false,
  UnknownTextHeight: 1.7,
}

/** Draws systems with one OpenSheetMusicDisplay instance, and remembers the most recent ones. */
export class Engraver {
  private readonly stage: HTMLElement
  private readonly osmd: OpenSheetMusicDisplay
  private readonly cache = new Map<string, Engraving>()

  constructor(container: HTMLElement) {
    this.stage = createDiv('score-stage', container)
    this.osmd = new OpenSheetMusicDisplay(this.stage, {
      autoResize: false,
      autoGenerateMultipleRestMeasuresFromRestMeasures: false,
      coloringEnabled: false,
      disableCursor: true,
      drawCredits: false,
      drawMeasureNumbersOnlyAtSystemStart: true,
      keepWarm: false,
      stretchLastSystemLine: true,
    })
    const rules = Object.assign(this.osmd.EngravingRules, ENGRAVING_RULES)
    rules.resetChordAccidentalTexts(rules.ChordAccidentalTexts, true)
    rules.resetChordSymbolLabelTexts(rules.ChordSymbolLabelTexts)
    rules.setChordSymbolLabelText(ChordSymbolEnum.majorsixth, '6')
  }

  /** Draws one measure while the score downloads, which compiles most of the engraving code. */
  async warmUp(): Promise<void> {
    await this.osmd.load(warmUpXml)
    this.osmd.render()
  }

  async engrave(xml: XMLDocument, measures: Measure[], format: PageFormat): Promise<Engraving> {
    const position = [measures[0].index, measures[0].startTick]
    const key = JSON.stringify([format, position]) + new XMLSerializer().serializeToString(xml)
    const engraving = this.cache.get(key) ?? (await this.draw(xml, measures, format))
    this.cache.delete(key)
    this.cache.set(key, engraving)
    const [oldestKey] = this.cache.keys()
    if (this.cache.size > CACHE_SIZE) this.cache.delete(oldestKey)
    return engraving
  }

  private async draw(xml: XMLDocument, measures: Measure[], requestedFormat: PageFormat) {
    const tags = tagNotes(xml)
    await this.osmd.load(xml)
    const format = this.renderOnOneLine(requestedFormat)
    const boxes = readGeometry(this.osmd.GraphicSheet, measures, tags, format.staffSpacePx)
    const [drawing] = this.stage.getElementsByTagName('svg')
    const element = createDiv('score-engraving')
    const heightPx = Math.ceil(Number(drawing.getAttribute('height')))
    element.append(drawing.cloneNode(true), drawDecorations(xml, boxes, format))
    // This empties the original, which the browser would otherwise lay out as well.
    this.osmd.clear()
    return { element, heightPx, measures: boxes }
  }

  /** Returns the format with which the loaded measures were drawn. */
  private renderOnOneLine(requestedFormat: PageFormat): PageFormat {
    let format = requestedFormat
    for (const { measurePadding, scale } of FITTING_ATTEMPTS) {
      format = { ...requestedFormat, staffSpacePx: scale * requestedFormat.staffSpacePx }
      this.applyFormat(format)
      this.osmd.EngravingRules.VoiceSpacingAddendVexflow = measurePadding
      this.osmd.render()
      if (this.osmd.GraphicSheet.MusicPages[0].MusicSystems.length === 1) break
    }
    return format
  }

  private applyFormat(format: PageFormat) {
    this.osmd.Zoom = format.staffSpacePx / OSMD_STAFF_SPACE_PX
    const rules = this.osmd.EngravingRules
    const margins = getMargins(format)
    rules.PageLeftMargin = margins.left
    rules.PageRightMargin = margins.right
    rules.PageBottomMargin = margins.bottom
    rules.RenderPartNames = format.partLabels === 'horizontal'
    setPixelStyle(this.stage, { width: format.widthPx })
  }
}
