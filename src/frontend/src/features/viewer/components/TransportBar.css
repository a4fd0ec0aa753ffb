.transport {
  display: flex;
  grid-area: transport;
  align-items: center;
  gap: var(--space-lg);
  padding: var(--space-sm) var(--space-lg) var(--space-sm) 0;
  border-top: var(--border);
  background: var(--color-surface);
}

.transport__buttons {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  width: var(--size-panel);
}

.button.transport__play {
  width: 48px;
  height: 48px;
  border-radius: 50%;

  &:not(.spinner) svg {
    fill: currentColor;
  }
}

.transport__seek {
  flex: 1;
}

.transport__tempo {
  min-width: 4rem;
}

@media (width <= 860px) {
  .transport {
    gap: 0 var(--space-sm);
    padding: var(--space-xs) var(--space-sm) var(--space-sm);
  }

  .transport__buttons {
    display: contents;
  }
}

@media (width <= 600px) {
  .transport {
    flex-wrap: wrap;
    justify-content: space-evenly;
    gap: 0;
    padding: 0 0 var(--space-sm);
  }

  .transport__seek {
    flex-basis: 100%;
    order: -1;
    padding: 0 var(--space-lg);
  }
}
