.app-header,
.app-main {
  --content-width: 1080px;
  --page-inset: max(var(--space-lg), (100% - var(--content-width)) / 2);
}

.app-header {
  position: sticky;
  top: 0;
  z-index: 2;
}

.app-header__bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--size-header);
  padding: 0 calc(var(--page-inset) - var(--space-md)) 0 var(--page-inset);
  border-bottom: var(--border);
  background: var(--color-surface);
}

.app-header__email {
  max-width: 16rem;
  font-weight: 500;
}

.app-main {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  min-height: calc(100dvh - var(--size-header));
  padding: var(--space-xxl) var(--page-inset) 64px;
}

.app-main--narrow {
  --content-width: 680px;
}

.subpage-heading .button {
  margin: calc(-1 * var(--space-md)) 0 var(--space-xs) calc(-1 * var(--space-md));
}

@media (width <= 720px) {
  .app-header__email {
    display: none;
  }

  .app-main {
    gap: var(--space-lg);
    padding-top: var(--space-lg);
  }
}
