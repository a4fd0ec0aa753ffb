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
  --dialog-padding: var(--space-xl);
  max-width: 100%;
  max-height: 100%;
  overflow-y: auto;
  scroll-padding-bottom: 96px;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);

  &[data-entering] {
    animation: rise 0.16s ease-out;
  }

  .dialog__content[data-rac] {
    padding: var(--dialog-padding);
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

/* Stays in view while a long dialog scrolls. */
.dialog__actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: var(--space-sm);
  margin: calc(-1 * var(--space-xs)) calc(-1 * var(--dialog-padding))
    calc(-1 * var(--dialog-padding));
  padding: var(--space-md) var(--dialog-padding) var(--dialog-padding);
  background: var(--color-surface);
}

@media (width <= 720px) {
  .dialog-overlay {
    align-items: end;
    padding: var(--space-xl) 0 0;
  }

  .dialog {
    --dialog-padding: var(--space-lg);
    width: 100%;
    border-radius: var(--radius-card) var(--radius-card) 0 0;
  }

  .dialog__actions .button {
    flex: 1 1 auto;
  }
}
