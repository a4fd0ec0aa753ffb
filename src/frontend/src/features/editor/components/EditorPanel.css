.viewer-panel {
  .tabs {
    gap: 0;
  }

  .tabs__list {
    position: sticky;
    top: 0;
    z-index: 1;
    background: var(--color-surface);
  }
}

.selection-summary {
  display: flex;
  align-items: center;
  min-height: 64px;
  padding: var(--space-xs) 0;
  border-radius: var(--radius-control);
  font: var(--font-caption);
  text-align: center;

  strong {
    display: block;
    color: var(--color-text);
    font: var(--font-secondary);
    font-weight: 600;
  }
}
