.button {
  --button-background: transparent;
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-control);
  padding: 0 var(--space-lg);
  border-radius: var(--radius-control);
  background-color: var(--button-background);
  font: var(--font-secondary);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition: background 0.12s;

  &[data-hovered] {
    background-color: color-mix(in srgb, currentColor 7%, var(--button-background));
  }

  &[data-pressed] {
    background-color: color-mix(in srgb, currentColor 14%, var(--button-background));
  }

  &[data-disabled] {
    opacity: 0.45;
    cursor: not-allowed;
  }
}

.button--compact {
  min-height: var(--size-compact-control);
  padding: 0 var(--space-md);
}

.button--primary {
  --button-background: var(--color-primary);
  color: var(--color-on-primary);
}

.button--secondary,
.button[data-selected] {
  --button-background: var(--color-primary-tint);
  color: var(--color-primary);
}

.button--outline {
  border: var(--border);
  color: var(--color-text);
}

.button--text {
  color: var(--color-text-muted);
}

.button--danger {
  --button-background: var(--color-danger);
  color: var(--color-on-primary);
}

.button--danger-secondary {
  --button-background: var(--color-danger-tint);
  color: var(--color-danger);
}

.button--icon {
  width: var(--size-compact-control);
  min-height: var(--size-compact-control);
  padding: 0;
}

/* On a narrow screen only the icon shows, and the label remains for screen readers. */
@media (width <= 1040px) {
  .button--collapsible {
    width: var(--size-compact-control);
    padding: 0;

    .button__label {
      position: absolute;
      width: 1px;
      height: 1px;
      overflow: hidden;
      clip-path: inset(50%);
    }
  }
}
