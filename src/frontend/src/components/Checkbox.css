.checkbox {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-compact-control);
  border-radius: var(--radius-control);
  font: var(--font-secondary);
  cursor: pointer;
}

.checkbox__box {
  padding: 2px;
  border: 1px solid var(--color-border-strong);
  border-radius: 5px;
  color: transparent;

  [data-pressed] > & {
    scale: 0.9;
  }

  [data-selected] > & {
    border-color: var(--color-primary);
    background: var(--color-primary);
    color: var(--color-on-primary);
  }
}
