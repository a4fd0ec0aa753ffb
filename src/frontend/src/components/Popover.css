.popover {
  display: flex;
  flex-direction: column;
  min-width: max(var(--trigger-width), 200px);
  max-width: calc(100vw - 2 * var(--space-md));
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);

  &[data-entering] {
    animation: rise 0.12s ease-out;
  }
}

.popover__list {
  max-height: 400px;
  padding: var(--space-xs);
  overflow-y: auto;
}

.popover__item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-compact-control);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
  color: inherit;
  font: var(--font-secondary);
  text-decoration: none;
  cursor: pointer;

  &[data-focused] {
    background: var(--color-hover);
  }

  &[data-pressed] {
    background: var(--color-pressed);
  }

  &[data-rac][data-focus-visible] {
    outline-offset: -2px;
  }

  &[data-selected] {
    color: var(--color-primary);
    font-weight: 600;
  }

  &[data-disabled] {
    opacity: 0.45;
    cursor: not-allowed;
  }
}

.popover__item--destructive {
  color: var(--color-danger);
}

.popover__check {
  margin-left: auto;

  :not([data-selected]) > & {
    visibility: hidden;
  }
}

.popover__heading {
  padding: var(--space-md) var(--space-md) var(--space-xs);
  color: var(--color-text-muted);
  font: var(--font-caption);
  font-weight: 600;
}

.popover__hint {
  max-width: 17rem;
  padding: var(--space-md) var(--space-lg);
  color: var(--color-text-muted);
  font: var(--font-caption);
}
