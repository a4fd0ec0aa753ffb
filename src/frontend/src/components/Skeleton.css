.skeleton {
  display: block;
  flex: none;
  border-radius: var(--radius-control);
  background: var(--color-border);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}
