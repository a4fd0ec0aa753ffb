.new-transcription {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  align-items: start;
  gap: var(--space-lg);

  @media (width <= 960px) {
    grid-template-columns: minmax(0, 1fr);
  }
}
