/** Rewrites of pedal marks and chord symbols into the forms that OpenSheetMusicDisplay draws. */

function copyPedalSign(direction: Element, type: 'start' | 'stop'): Element {
  const copy = direction.cloneNode(true) as Element
  copy.querySelector('pedal')?.setAttribute('type', type)
  copy.querySelector('offset')?.remove()
  return copy
}

/** Starts and ends within the system any pedal line that crosses its edges. */
export function completePedalLines(part: Element): void {
  const signs = [...part.querySelectorAll('direction')].filter((direction) =>
    direction.querySelector('pedal')
  )
  const [firstSign, lastSign] = [signs.at(0), signs.at(-1)]
  if (firstSign?.querySelector('[type="stop"]')) {
    const isAtStart =
      firstSign.parentElement === part.firstElementChild &&
      firstSign.matches('backup + direction') &&
      !firstSign.querySelector('offset')
    if (isAtStart) firstSign.remove()
    else part.querySelector('attributes')?.after(copyPedalSign(firstSign, 'start'))
  }
  if (lastSign?.querySelector('[type="start"]')) {
    part.lastElementChild?.append(copyPedalSign(lastSign, 'stop'))
  }
}

function createTimeShift(xml: Document, name: 'forward' | 'backup', duration: string): Element {
  const shift = xml.createElement(name)
  shift.appendChild(xml.createElement('duration')).textContent = duration
  return shift
}

/** Puts a chord that changes under a held note on its beat, since its `<offset>` would be ignored. */
export function applyChordOffsets(part: Element): void {
  for (const harmony of part.querySelectorAll('harmony')) {
    const offset = harmony.querySelector('offset')
    if (!offset) continue
    harmony.before(createTimeShift(part.ownerDocument, 'forward', offset.textContent))
    harmony.after(createTimeShift(part.ownerDocument, 'backup', offset.textContent))
    offset.remove()
  }
}
