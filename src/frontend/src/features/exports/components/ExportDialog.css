.export-layout {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: var(--space-xl);

  @media (width <= 720px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.export-parts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: var(--space-sm);
}

.export-preview {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  height: clamp(420px, 100dvh - 240px, 620px);
  padding: var(--space-lg) var(--space-lg) var(--space-xs);
  border-radius: var(--radius-control);
  background: var(--color-hover);

  @media (width <= 720px) {
    height: 480px;
  }
}

.export-preview__page {
  flex: 1;
  width: 100%;
  min-height: 0;
  object-fit: contain;
  filter: drop-shadow(0 1px 3px rgb(0 0 0 / 0.2));
}
