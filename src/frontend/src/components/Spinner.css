.spinner {
  animation: spin 0.9s linear infinite;
}

.loading-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  padding: var(--space-xxl);
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
