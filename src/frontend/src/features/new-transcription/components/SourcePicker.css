.file-picker {
  display: grid;
  justify-items: center;
  gap: var(--space-lg);
  padding: 40px var(--space-lg);
  border: 1px dashed var(--color-border-strong);
  border-radius: var(--radius-card);
  text-align: center;

  &[data-filled] {
    border: var(--border);
  }

  @media (width <= 720px) {
    padding-block: var(--space-xl);
  }
}

.file-picker__name {
  margin-bottom: var(--space-xs);
  font-weight: 600;
}

.video-preview {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.video-preview__thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 128px;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border-radius: var(--radius-control);

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}
