.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
  font: var(--font-secondary);
  text-align: start;

  .button {
    border-color: currentColor;
    color: inherit;
  }
}

.banner--full-width {
  padding-inline: var(--page-inset, var(--space-lg));
  border-bottom: var(--border);
  border-radius: 0;
}

.banner__text {
  flex: 1;
  padding: var(--space-sm) 0;

  strong {
    margin-right: var(--space-xs);
    font-weight: 600;
  }
}
