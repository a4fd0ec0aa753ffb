import {
  getChunkIndex,
  listRange,
  MEASURES_PER_CHUNK,
  TAB_PART_SUFFIX,
  type Measure,
  type MeasureRange,
  type NotationLayout,
  type Timeline,
} from '@scorelark/client-core/score'
import type { ChunkStore } from './ChunkStore'
import { applyChordOffsets, completePedalLines } from './directions'

const TEMPO_MARK_SELECTOR = 'direction[placement="above"]'

/** The clefs, key, meter and other children of `<attributes>` in force, by name and staff. */
type Attributes = Map<string, Element>

function getAttributeKey(element: Element): string {
  return `${element.tagName}:${element.getAttribute('number') ?? 1}`
}

function listAttributes(measure: Element): Element[] {
  return [...measure.querySelectorAll('attributes > *')]
}

function readAttributesBefore(chunks: ChunkStore, xmlPartId: string, measureIndex: number) {
  const chunkStartIndex = getChunkIndex(measureIndex) * MEASURES_PER_CHUNK
  const elements = listRange(chunkStartIndex, measureIndex - 1).flatMap((index) =>
    listAttributes(chunks.getMeasure(xmlPartId, index))
  )
  return new Map(elements.map((element) => [getAttributeKey(element), element]))
}

/** Gives the first measure of a system every attribute that earlier measures established. */
function completeAttributes(measure: Element, inherited: Attributes) {
  const ownAttributes = measure.querySelector(':scope > attributes:not(note ~ attributes)')
  for (const element of ownAttributes?.children ?? []) {
    inherited.set(getAttributeKey(element), element)
  }
  const attributes = measure.ownerDocument.createElement('attributes')
  attributes.append(...[...inherited.values()].map((element) => element.cloneNode(true)))
  ownAttributes?.remove()
  measure.prepend(attributes)
}

/** Removes the attributes that a chunk repeats only because it is self-contained. */
function removeRepeatedAttributes(part: Element) {
  const current: Attributes = new Map()
  for (const element of listAttributes(part)) {
    const key = getAttributeKey(element)
    if (current.get(key)?.textContent === element.textContent) element.remove()
    else current.set(key, element)
  }
}

function removeAll(parent: Element, selector: string) {
  parent.querySelectorAll(selector).forEach((element) => element.remove())
}

function isMeterChanged(measure: Measure, previous: Measure | undefined): boolean {
  return (
    measure.timeSignature.numerator !== previous?.timeSignature.numerator ||
    measure.timeSignature.denominator !== previous.timeSignature.denominator
  )
}

/** Builds a MusicXML document with the measures of one system, which may span several chunks. */
export function buildSystemXml(
  chunks: ChunkStore,
  { measures }: Timeline,
  { xmlPartIds, chordPartId }: NotationLayout,
  { firstMeasureIndex, lastMeasureIndex }: MeasureRange
): XMLDocument {
  const xml = document.implementation.createDocument(null, 'score-partwise')
  const partList = xml.documentElement.appendChild(xml.createElement('part-list'))
  const sourcePartList = chunks.getDocument(firstMeasureIndex).querySelector('part-list')
  const showsMeter = isMeterChanged(measures[firstMeasureIndex], measures[firstMeasureIndex - 1])

  for (const scorePart of sourcePartList?.children ?? []) {
    if (!xmlPartIds.includes(scorePart.id)) continue
    const listEntry = partList.appendChild(xml.importNode(scorePart, true))
    // The staff above a TAB already has the part's name.
    if (scorePart.id.endsWith(TAB_PART_SUFFIX))
      listEntry.querySelector('part-name')?.setAttribute('print-object', 'no')
    const part = xml.documentElement.appendChild(xml.createElement('part'))
    part.id = scorePart.id
    for (const measureIndex of listRange(firstMeasureIndex, lastMeasureIndex)) {
      part.append(xml.importNode(chunks.getMeasure(part.id, measureIndex), true))
    }
    completeAttributes(part.children[0], readAttributesBefore(chunks, part.id, firstMeasureIndex))
    removeRepeatedAttributes(part)
    completePedalLines(part)
    // The only slurs are those of hammer-ons, for which OpenSheetMusicDisplay draws its own arc.
    removeAll(part, 'slur')
    part.querySelector('time')?.setAttribute('print-object', showsMeter ? 'yes' : 'no')
    if (part.id === chordPartId) applyChordOffsets(part)
    else removeAll(part, 'harmony')
    if (partList.childElementCount > 1) removeAll(part, TEMPO_MARK_SELECTOR)
  }
  return xml
}
