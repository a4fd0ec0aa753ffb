.staff-illustration {
  width: 100%;
  max-width: 480px;
  fill: var(--color-text);

  .state-view & {
    max-width: 300px;
  }
}

.staff-illustration__bar {
  fill: var(--color-primary);
}

.staff-illustration__line {
  stroke: var(--color-border-strong);
}
