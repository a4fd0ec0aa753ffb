/**
 * OpenSheetMusicDisplay discards `<note id>` but keeps a note's colour. With colouring switched
 * off, the colour carries an index into the list of tags, which leads back to the note.
 */
export interface NoteTag {
  noteId: string
  isTiedFromPreviousSystem: boolean
  isTiedToNextSystem: boolean
}

function removeTie(note: Element, type: 'start' | 'stop') {
  note.querySelectorAll(`tie[type="${type}"], tied[type="${type}"]`).forEach((tie) => tie.remove())
}

/** Tags every note of `xml`, and moves the ties that leave the system from `xml` to the tags. */
export function tagNotes(xml: XMLDocument): NoteTag[] {
  const tags: NoteTag[] = []
  for (const part of xml.querySelectorAll('part')) {
    const openTies = new Map<string, { note: Element; tag: NoteTag }>()
    for (const note of part.querySelectorAll('note[id]')) {
      // Tie continuations and TAB copies have a suffix.
      const [noteId] = note.id.split('_')
      const endsTie = note.querySelector('tied[type="stop"]') !== null
      const hasTieStart = openTies.delete(noteId)
      const tag = {
        noteId,
        isTiedFromPreviousSystem: endsTie && !hasTieStart,
        isTiedToNextSystem: false,
      }
      if (tag.isTiedFromPreviousSystem) removeTie(note, 'stop')
      if (note.querySelector('tied[type="start"]')) openTies.set(noteId, { note, tag })
      note.setAttribute('color', `#${tags.length.toString(16).padStart(6, '0')}`)
      tags.push(tag)
    }
    for (const { note, tag } of openTies.values()) {
      removeTie(note, 'start')
      tag.isTiedToNextSystem = true
    }
  }
  return tags
}

export function findNoteTag(tags: NoteTag[], color: string | undefined): NoteTag | undefined {
  return color ? tags[Number.parseInt(color.slice(1), 16)] : undefined
}
