.switch {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-compact-control);
  border-radius: var(--radius-control);
  cursor: pointer;

  .switch__text {
    gap: 0;
  }
}

.switch__track {
  flex: none;
  width: 40px;
  padding: 3px;
  border-radius: 12px;
  background: var(--color-border-strong);
  transition: background 0.12s;

  &::before {
    content: '';
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--color-surface);
    transition: translate 0.12s;
  }

  [data-pressed] > &::before {
    scale: 0.85;
  }

  [data-selected] > & {
    background: var(--color-primary);

    &::before {
      translate: 16px;
    }
  }
}
