.progress-bar {
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
}

.progress-bar__fill {
  height: 100%;
  border-radius: inherit;
  background: currentColor;
  transition: width 0.4s;
}

.progress-bar__fill--indeterminate {
  width: 25%;
  animation: sweep 1.6s ease-in-out infinite;
}

@keyframes sweep {
  from {
    translate: -100%;
  }

  to {
    translate: 400%;
  }
}
