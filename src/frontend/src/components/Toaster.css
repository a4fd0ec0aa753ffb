.toaster {
  position: fixed;
  inset: auto var(--space-lg) 120px;
  z-index: 20;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toaster__toast {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-text);
  box-shadow: var(--shadow-floating);
  color: var(--color-surface);
  font: var(--font-secondary);
  font-weight: 500;
  animation: rise 0.16s ease-out;
}
