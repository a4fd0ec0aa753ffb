.popover.instrument-menu {
  min-width: max(var(--trigger-width), 300px);

  > .field {
    margin: var(--space-sm) var(--space-sm) 0;
  }
}
