.state-view {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: 56px var(--space-lg);
  text-align: center;

  h2 {
    margin-top: var(--space-md);
  }

  p {
    max-width: 26rem;
    text-wrap: balance;
  }
}

.state-view__actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-sm);
  margin-top: var(--space-lg);
}
