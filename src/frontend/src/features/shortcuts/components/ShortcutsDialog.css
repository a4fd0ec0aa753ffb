.shortcut-groups {
  columns: 16rem;
  column-gap: 48px;

  section {
    padding-bottom: var(--space-lg);
    break-inside: avoid;
  }

  dl > div {
    margin-top: 6px;
  }
}
