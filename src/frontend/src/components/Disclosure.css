.disclosure-trigger {
  width: 100%;
  min-height: var(--size-compact-control);
  border-radius: var(--radius-control);
  font: var(--font-secondary);
  font-weight: 600;

  &[data-hovered],
  &[data-pressed] {
    color: var(--color-primary);
  }

  > :last-child {
    margin-left: auto;
    transition: rotate 0.12s;
  }

  &[aria-expanded='true'] > :last-child {
    rotate: 180deg;
  }
}
