.file-drop-overlay {
  position: fixed;
  inset: var(--space-md);
  z-index: 10;
  display: flex;
  border: 2px dashed var(--color-primary);
  border-radius: var(--radius-card);
  background: color-mix(in srgb, var(--color-surface) 94%, transparent);
  pointer-events: none;
}
