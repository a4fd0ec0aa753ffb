.button.choice-menu {
  display: flex;
  width: calc(100% + 2 * var(--space-sm));
  margin-inline: calc(-1 * var(--space-sm));
  padding: 0 var(--space-sm);
  color: var(--color-text-muted);
  font-weight: 400;
}

.choice-menu__value {
  color: var(--color-text);
  font-weight: 600;
  text-align: end;
}
