const KEY_SYMBOLS: Record<string, string> = {
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
}

/** Formats a tinykeys combination, such as `$mod+Shift+Z`, as the keyboard of `platform` labels it. */
export function formatShortcut(combination: string, platform = navigator.platform): string {
  const modifier = /Mac|iPhone|iPad/.test(platform) ? '⌘' : 'Ctrl'
  return combination
    .split(/\b\+/)
    .map((key) => (key === '$mod' ? modifier : (KEY_SYMBOLS[key] ?? key)))
    .join(' ')
}
