.mixer {
  margin-right: calc(-1 * var(--space-sm));
}

.mixer__row {
  display: flex;
  align-items: center;

  &[data-silent] .mixer__name {
    color: var(--color-text-muted);

    svg {
      opacity: 0.3;
    }
  }
}

.mixer__row--hand {
  padding: 0 var(--size-compact-control) 0 18px;
}

.mixer__name {
  align-self: stretch;
  border-radius: var(--radius-control);
  font: var(--font-secondary);
  font-weight: 500;

  &[data-hovered],
  &[data-pressed] {
    color: var(--color-primary);
  }
}

/* The transparent border is part of the touch target. */
.mixer__toggle {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-compact-control);
  height: var(--size-compact-control);
  border: 4px solid transparent;
  border-radius: 10px;
  background-clip: padding-box;
  color: var(--color-text-muted);
  font: var(--font-caption);
  font-weight: 700;

  &[data-hovered] {
    background-color: var(--color-hover);
  }

  &[data-pressed] {
    background-color: var(--color-pressed);
  }

  &[data-disabled] {
    opacity: 0.45;
  }

  &[data-rac][data-focus-visible] {
    outline-offset: -2px;
  }
}

.mixer__toggle--solo {
  --selected-color: var(--color-primary);
}

.mixer__toggle--mute {
  --selected-color: var(--color-warning);
}

.mixer__toggle--solo,
.mixer__toggle--mute {
  box-shadow: inset 0 0 0 1px var(--color-border);

  &[data-selected] {
    background-color: var(--selected-color);
    box-shadow: none;
    color: var(--color-on-primary);
  }
}
