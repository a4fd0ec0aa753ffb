.option-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(240px, 100%), 1fr));
  gap: var(--space-sm);
}

.option-card {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-md);
  height: 100%;
  padding: 10px var(--space-md);
  border: var(--border);
  border-radius: var(--radius-control);
  color: var(--color-text-muted);
  cursor: pointer;

  &[data-hovered] {
    border-color: var(--color-border-strong);
  }

  &[data-pressed] {
    background: var(--color-hover);
  }

  &[data-selected] {
    border-color: var(--color-primary);
    background: var(--color-primary-tint);
    box-shadow: inset 0 0 0 1px var(--color-primary);
    color: var(--color-primary);
  }
}

.option-card__label {
  display: block;
  color: var(--color-text);
  font: var(--font-secondary);
  font-weight: 600;
}

.option-card__description {
  display: block;
  color: var(--color-text-muted);
  font: var(--font-caption);
}
