.slider {
  padding: 0 var(--space-sm);
}

.slider__track {
  --rail-color: var(--color-border);
  height: var(--size-compact-control);
  cursor: pointer;
}

.slider__fill {
  --rail-color: var(--color-primary);
}

.slider__track::before,
.slider__fill::before {
  content: '';
  position: absolute;
  inset: calc(50% - 2px) 0;
  border-radius: 2px;
  background: var(--rail-color);
}

.slider__thumb {
  top: 50%;
  width: 18px;
  height: 18px;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: var(--color-primary);

  /* Extends the touch target. */
  &::before {
    content: '';
    position: absolute;
    inset: calc(7px - var(--size-compact-control) / 2);
  }

  &[data-hovered],
  &[data-dragging] {
    box-shadow: 0 0 0 4px var(--color-primary-tint);
  }
}
