.tabs__list {
  display: flex;
  box-shadow: inset 0 -1px var(--color-border);
}

.tabs__tab {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-control);
  border-bottom: 2px solid transparent;
  color: var(--color-text-muted);
  font: var(--font-secondary);
  font-weight: 600;
  cursor: pointer;

  &[data-hovered] {
    color: var(--color-text);
  }

  &[data-pressed] {
    background: var(--color-hover);
  }

  &[data-selected] {
    border-color: currentColor;
    color: var(--color-primary);
  }
}

/* React Aria also marks the panel while a control inside it has the focus. */
.tabs__panel[data-rac]:not(:focus) {
  outline: none;
}
