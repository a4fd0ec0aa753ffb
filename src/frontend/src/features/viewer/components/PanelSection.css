.panel-section {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-lg);

  & + & {
    border-top: var(--border);
  }

  .field__label {
    color: var(--color-text-muted);
    font-weight: 400;
  }

  [slot='description'] {
    font: var(--font-caption);
  }

  .field__control {
    min-height: var(--size-compact-control);
  }
}

.panel-section__title {
  font: var(--font-secondary);
  font-weight: 600;
}

.panel-row {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}
