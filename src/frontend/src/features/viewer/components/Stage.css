.viewer-stage {
  position: relative;
  display: flex;
  grid-area: stage;
  margin: var(--space-lg);
  overflow: hidden;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  @media (width <= 860px), (height <= 520px) {
    margin: 0;
    border: none;
    border-radius: 0;
  }
}

.viewer-stage__layer {
  position: absolute;
  inset: 0;
  background: inherit;
}

.viewer-stage__note-label {
  position: absolute;
  inset: auto var(--space-lg) var(--space-xl);
  width: fit-content;
  margin-inline: auto;
  padding: var(--space-sm) var(--space-sm) var(--space-sm) var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-card);
  background: inherit;
  box-shadow: var(--shadow-floating);

  strong {
    display: block;
    font-weight: 600;
  }
}
