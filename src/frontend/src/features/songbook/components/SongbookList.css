.songbook-list {
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.songbook-row {
  position: relative;
  display: grid;
  grid-template-columns: 40px minmax(0, 1fr) 11rem 4rem 7.5rem 8rem var(--size-compact-control);
  align-items: center;
  column-gap: var(--space-md);
  padding: var(--space-md) var(--space-md) var(--space-md) var(--space-lg);

  & + & {
    border-top: var(--border);
  }
}

.songbook-row--headings {
  border-bottom: var(--border);
  color: var(--color-text-muted);
  font: var(--font-caption);
  font-weight: 600;

  > :first-child {
    grid-column: span 2;
  }
}

.songbook-row--entry {
  &:hover {
    background: var(--color-background);
  }

  &:has(a:active) {
    background: var(--color-hover);
  }
}

.songbook-row__link {
  padding-right: var(--space-lg);
  outline: none;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;

  /* Makes the whole row the link's target. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  &:focus-visible::after {
    border: 2px solid var(--color-primary);
    border-radius: var(--radius-card);
  }
}

.songbook-row__details {
  display: contents;
  white-space: nowrap;
}

.songbook-row__menu {
  position: relative;
}

@media (width <= 900px) {
  .songbook-row {
    grid-template-columns: 40px minmax(0, 1fr) auto;
    padding: var(--space-md) var(--space-xs) var(--space-md) var(--space-md);
  }

  .songbook-row--headings {
    display: none;
  }

  .songbook-row--entry {
    grid-template-areas: 'icon title menu' 'icon details menu' 'icon status menu';
    align-items: start;
  }

  .songbook-row__icon {
    grid-area: icon;
  }

  .songbook-row__link {
    grid-area: title;
    padding-right: 0;
  }

  .songbook-row__status {
    grid-area: status;
    margin-top: var(--space-sm);
  }

  .songbook-row__menu {
    grid-area: menu;
    margin-left: calc(-1 * var(--space-sm));
  }

  .songbook-row .songbook-row__details {
    display: flex;
    grid-area: details / details / details / menu;
    margin-top: 2px;
    font: var(--font-caption);

    > :not(:first-child, :empty)::before {
      content: '·';
      margin: 0 var(--space-xs);
    }
  }
}
