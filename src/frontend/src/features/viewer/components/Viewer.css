.viewer {
  --size-panel: 304px;
  display: grid;
  grid-template:
    'top top' auto
    'panel stage' minmax(0, 1fr)
    'transport transport' auto
    / var(--size-panel) minmax(0, 1fr);
  height: 100dvh;
}

.viewer__top {
  grid-area: top;
}

.viewer-header {
  display: grid;
  grid-template: 'title views actions' / minmax(0, 1fr) auto minmax(max-content, 1fr);
  align-items: center;
  gap: var(--space-xs) var(--space-lg);
  min-height: var(--size-header);
  padding: var(--space-xs) var(--space-lg) var(--space-xs) var(--space-sm);
  border-bottom: var(--border);
  background: var(--color-surface);
}

.viewer-header__title {
  grid-area: title;

  h1 {
    font: var(--font-body);
    font-weight: 600;
    letter-spacing: -0.01em;
  }

  p {
    color: var(--color-text-muted);
    font: var(--font-caption);
  }

  .logo {
    margin: var(--space-xs) var(--space-sm);
    padding-right: var(--space-lg);
    border-right: var(--border);
  }
}

.viewer-header__views {
  display: flex;
  grid-area: views;
  align-items: center;

  .field {
    margin-right: var(--space-sm);
  }
}

.viewer-header__actions {
  grid-area: actions;
  justify-content: end;
}

.viewer-panel {
  position: relative;
  grid-area: panel;
  overflow-y: auto;
  border-right: var(--border);
  background: var(--color-surface);
  scrollbar-width: thin;
}

@media (width > 860px) {
  .viewer .viewer-narrow-only {
    display: none;
  }
}

@media (width <= 860px) {
  .viewer {
    grid-template:
      'top' auto
      'stage' minmax(0, 1fr)
      'panel' auto
      'transport' auto
      / minmax(0, 1fr);

    .viewer-wide-only,
    .logo__name {
      display: none;
    }
  }

  .viewer-panel {
    height: 36dvh;
    border-top: var(--border);
    border-right: none;
  }
}

@media (width <= 720px) {
  .viewer-header {
    grid-template: 'title actions' 'views views' / minmax(0, 1fr) auto;
    column-gap: 0;
    padding: var(--space-xs);

    .row {
      gap: 0;
    }

    .button {
      border: 4px solid transparent;
      border-radius: var(--radius-card);
      background-clip: padding-box;
    }

    .logo {
      padding-right: var(--space-xs);
      border: none;
    }
  }

  .viewer-header__views {
    padding-left: var(--space-sm);
  }
}
