.stepper {
  display: inline-flex;
  flex: none;
  align-items: center;
  border-radius: var(--radius-control);
  background: var(--color-surface);
  box-shadow: inset 0 0 0 1px var(--color-border);
}

.stepper__value {
  min-width: 2.75rem;
  font: var(--font-secondary);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: center;
}
