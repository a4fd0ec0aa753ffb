export function createDiv(className: string, parent?: Element): HTMLDivElement {
  const element = document.createElement('div')
  element.className = className
  parent?.append(element)
  return element
}

/** Creates a scrolling region that a keyboard and a screen reader can reach. */
export function createScroller(className: string, parent: Element, label: string): HTMLDivElement {
  return Object.assign(createDiv(className, parent), {
    tabIndex: 0,
    role: 'group',
    ariaLabel: label,
  })
}

export function setPixelStyle(element: HTMLElement, lengths: Record<string, number>): void {
  for (const [property, length] of Object.entries(lengths)) {
    element.style.setProperty(property, `${length}px`)
  }
}

/** Returns the position of `event` from the top left corner of `element`. */
export function getEventPoint(event: MouseEvent, element: Element): { x: number; y: number } {
  const { left, top } = element.getBoundingClientRect()
  return { x: event.clientX - left, y: event.clientY - top }
}

export function isAdditivePress(event: MouseEvent): boolean {
  return event.shiftKey || event.ctrlKey || event.metaKey
}
