.segments {
  display: flex;
  border-radius: calc(var(--radius-control) + 2px);
  background: var(--color-hover);
}

.segments__field {
  position: relative;
  flex: 1 1 auto;
}

.segments__button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: var(--size-control);
  padding: 0 var(--space-md);
  border: 3px solid transparent;
  border-radius: calc(var(--radius-control) + 2px);
  background-clip: padding-box;
  color: var(--color-text-muted);
  font: var(--font-secondary);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;

  @media (width <= 720px) {
    padding: 0 var(--space-xs);
  }

  &[data-hovered] {
    color: var(--color-text);
  }

  &[data-pressed] {
    background-color: var(--color-hover);
  }

  &[data-selected] {
    background-color: light-dark(var(--color-surface), var(--color-primary-tint));
    box-shadow: inset 0 0 0 1px var(--color-border);
    color: var(--color-primary);
  }

  &[data-rac][data-focus-visible] {
    outline-offset: -3px;
  }
}
