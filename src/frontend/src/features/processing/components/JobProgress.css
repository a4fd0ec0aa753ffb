.job-progress {
  display: grid;
  gap: var(--space-xl);

  .staff-illustration {
    justify-self: center;
    max-width: 360px;
    margin-block: var(--space-sm);
  }
}

.job-progress__stages {
  display: flex;
  color: var(--color-primary);
  font: var(--font-secondary);
  font-weight: 500;

  li {
    position: relative;
    display: grid;
    flex: 1;
    justify-items: center;
    gap: var(--space-xs);
  }

  /* The line from the previous stage. */
  li + li::before {
    content: '';
    position: absolute;
    inset: 10px calc(50% + 20px) auto calc(-50% + 20px);
    border-top: 2px solid;
  }

  [aria-current] ~ li {
    color: var(--color-text-muted);

    &::before {
      border-color: var(--color-border);
    }
  }
}
