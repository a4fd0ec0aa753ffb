/* The other variables come from the shared theme tokens, through applyTheme.ts. */
:root {
  --font-family: 'Inter Variable', system-ui, sans-serif;
  --border: 1px solid var(--color-border);
  --shadow-floating: 0 12px 32px rgb(0 0 0 / 0.16), 0 2px 6px rgb(0 0 0 / 0.08);
  --color-hover: color-mix(in srgb, var(--color-text) 5%, transparent);
  --color-pressed: color-mix(in srgb, var(--color-text) 11%, transparent);
  --size-header: 60px;
  --size-compact-control: var(--size-control);
  color-scheme: light dark;

  /* Toolbars are denser under a mouse than under a thumb. */
  @media (pointer: fine) and (width > 720px) {
    --size-compact-control: 36px;
  }
}

*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  scrollbar-color: var(--color-border-strong) transparent;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.02em;
}

h2 {
  font: var(--font-heading);
  letter-spacing: -0.01em;
}

h1,
h2,
p {
  overflow-wrap: anywhere;
  text-wrap-style: pretty;
}

a {
  color: var(--color-primary);
  text-underline-offset: 2px;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

button,
input {
  padding: 0;
  border: none;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled {
  cursor: pointer;
}

hr {
  border: none;
  border-top: var(--border);
}

svg {
  flex: none;
}

kbd {
  min-width: 22px;
  padding: 2px 6px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 5px;
  font: var(--font-caption);
  text-align: center;
  white-space: nowrap;
}

[data-rac]:focus {
  outline: none;
}

:focus-visible,
[data-rac][data-focus-visible] {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.muted {
  color: var(--color-text-muted);
  font: var(--font-secondary);
}

.tabular {
  font-variant-numeric: tabular-nums;
}

.truncated {
  min-width: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.row--wrapping {
  flex-wrap: wrap;
}

.grow {
  flex: 1;
  min-width: 0;
}

.two-columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: var(--space-lg);
}

.card {
  padding: var(--space-xl);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  @media (width <= 720px) {
    padding: var(--space-lg);
  }
}

[data-tone] {
  background: var(--tone-tint);
  color: var(--tone);
}

[data-tone='neutral'] {
  --tone: var(--color-text-muted);
  --tone-tint: var(--color-hover);
}

[data-tone='primary'] {
  --tone: var(--color-primary);
  --tone-tint: var(--color-primary-tint);
}

[data-tone='info'] {
  --tone: var(--color-info);
  --tone-tint: var(--color-info-tint);
}

[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-tint: var(--color-warning-tint);
}

[data-tone='danger'] {
  --tone: var(--color-danger);
  --tone-tint: var(--color-danger-tint);
}

[data-tone='success'] {
  --tone: var(--color-success);
  --tone-tint: var(--color-success-tint);
}

@keyframes rise {
  from {
    translate: 0 6px;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
