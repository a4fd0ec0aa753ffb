.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;

  /* The control inside draws the focus ring. */
  &[data-rac][data-focus-visible] {
    outline: none;
  }
}

.field__label {
  font: var(--font-secondary);
  font-weight: 600;
}

.field__control {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  width: 100%;
  min-height: var(--size-control);
  padding: 0 var(--space-md);
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  text-align: start;

  > svg {
    color: var(--color-text-muted);
  }

  > .button:last-child {
    margin: -1px calc(-1 * var(--space-sm)) -1px 0;
  }

  &:has(input:focus) {
    outline: 2px solid var(--color-primary);
    outline-offset: -1px;
  }

  .field[data-invalid] & {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  input[data-rac] {
    flex: 1;
    align-self: stretch;
    width: 0;
    outline: none;
    text-overflow: ellipsis;

    &::placeholder {
      color: var(--color-text-muted);
    }

    &::-webkit-search-cancel-button {
      display: none;
    }
  }
}

.field__error {
  color: var(--color-danger);
  font: var(--font-secondary);
}
