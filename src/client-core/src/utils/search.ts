function foldText(text: string) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

/** Whether `text` contains `search`, ignoring case, accents and surrounding spaces. */
export function matchesSearch(text: string, search: string): boolean {
  return foldText(text).includes(foldText(search.trim()))
}
