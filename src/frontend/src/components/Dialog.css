.dialog-overlay {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10;
  display: flex;
  align-items: center;
  justify-content: center;
  height: var(--visual-viewport-height);
  padding: var(--space-xl);
  background: var(--color-overlay);
}

.dialog {
  max-width: 100%;
  max-height: 100%;
  overflow-y: auto;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);

  &[data-entering] {
    animation: rise 0.16s ease-out;
  }

  .dialog__content[data-rac] {
    padding: var(--space-xl);
    outline: none;
  }
}

.dialog--small {
  width: 480px;
}

.dialog--medium {
  width: 660px;
}

.dialog--large {
  width: 940px;
}

.dialog__header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  margin: calc(-1 * var(--space-sm)) calc(-1 * var(--space-sm)) calc(-1 * var(--space-xs)) 0;
}

.dialog__actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
}

@media (width <= 720px) {
  .dialog-overlay {
    align-items: end;
    padding: var(--space-xl) 0 0;
  }

  .dialog {
    width: 100%;
    border-radius: var(--radius-card) var(--radius-card) 0 0;

    .dialog__content[data-rac] {
      padding: var(--space-lg);
    }
  }

  .dialog__actions .button {
    flex: 1 1 auto;
  }
}
