.logo {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-primary);

  svg {
    width: 32px;
    height: 32px;
    margin-top: -6px;
  }
}

.logo__name {
  color: var(--color-text);
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}

a:has(> .logo) {
  display: flex;
  min-height: var(--size-control);
  border-radius: var(--radius-control);
  text-decoration: none;
}
