.tooltip {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: 18rem;
  padding: 6px 10px;
  border-radius: var(--radius-control);
  background: var(--color-text);
  color: var(--color-surface);
  font: var(--font-caption);
  font-weight: 500;
  pointer-events: none;
}
