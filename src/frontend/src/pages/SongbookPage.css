.songbook-heading {
  justify-content: space-between;
}

.songbook-filters {
  display: grid;
  grid-template-columns: minmax(0, 24rem) auto;
  justify-content: space-between;
  gap: var(--space-md);

  @media (width <= 720px) {
    grid-template-columns: minmax(0, 1fr);
  }
}
