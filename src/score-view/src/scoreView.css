/* Notation is black on white paper in both colour schemes. scoreView.ts sets the colours. */
.score-view {
  position: relative;
  height: 100%;
  overflow: hidden;
  background: var(--score-paper);
  color-scheme: light;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.score-stage {
  position: absolute;
  top: 0;
  width: 400px;
  height: 0;
  contain: strict;
  visibility: hidden;
}

.score-scroller {
  height: 100%;
  overflow: hidden scroll;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  touch-action: pan-y;
  outline-offset: -2px;
  will-change: scroll-position;
}

.score-page {
  position: relative;
  margin: 0 auto;
  padding-bottom: 32px;
  cursor: pointer;
}

.score-system {
  position: relative;
  contain: size layout;
}

/* Empty staves hold the place of a system that is not drawn yet. */
.score-system:empty::before {
  content: '';
  position: absolute;
  inset: calc(4 * var(--staff-space)) 16px 0;
  background: linear-gradient(var(--score-placeholder) 1px, transparent 1px) 0 0 / 100%
    var(--staff-space);
  mask: linear-gradient(#000 calc(4.5 * var(--staff-space)), transparent 0) 0 0 / 100%
    calc(12 * var(--staff-space));
}

.score-engraving svg {
  position: absolute;
  max-width: none;
  overflow: visible;
  pointer-events: none;
}

.score-engraving .vf-tabnote text {
  font-size: 15px;
  font-weight: 600;
  letter-spacing: -0.5px;
}

.score-part-label {
  font:
    600 10px 'Inter Variable',
    system-ui,
    sans-serif;
  fill: var(--score-label);
  text-anchor: middle;
}

.score-current-measure,
.score-cursor {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.score-current-measure {
  border-radius: 4px;
  background: var(--score-primary);
  opacity: 0.05;
}

.score-cursor {
  left: calc(-1 * var(--staff-space));
  width: calc(2 * var(--staff-space));
  border-radius: 4px;
  background: var(--score-cursor);
  opacity: 0.5;
  will-change: transform;
}

.score-note-mark {
  --size: max(16px, 2.6 * var(--staff-space));
  position: absolute;
  box-sizing: border-box;
  width: var(--size);
  height: var(--size);
  border: 2px solid;
  border-radius: 50%;
  transform: translate(-50%, -50%);
}

.score-note-mark::before,
.score-loop::before {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
  background: currentColor;
  opacity: 0.2;
}

.score-selected {
  color: var(--score-primary);
}

.score-uncertain {
  border: 1.5px dashed;
  color: var(--score-uncertain);
}

.score-loop {
  position: absolute;
  color: var(--score-loop);
}

.score-loop::before {
  opacity: 0.09;
}

.score-loop-handle {
  position: absolute;
  top: -22px;
  bottom: 0;
  width: 32px;
  background: linear-gradient(currentColor 0 0) center 22px / 2px 100% no-repeat;
  cursor: ew-resize;
  pointer-events: none;
  touch-action: none;
}

/* The transparent border enlarges the touch target to 44 px. */
.score-loop-handle::after {
  position: absolute;
  top: -10px;
  left: -6px;
  box-sizing: content-box;
  width: 20px;
  border: 12px solid transparent;
  border-radius: 50%;
  background: var(--score-loop) padding-box;
  color: var(--score-paper);
  font:
    700 12px/20px 'Inter Variable',
    system-ui,
    sans-serif;
  text-align: center;
  pointer-events: auto;
  touch-action: none;
}

.score-loop-start {
  left: -16px;
}

.score-loop-start::after {
  content: 'A';
}

.score-loop-end {
  right: -16px;
}

.score-loop-end::after {
  content: 'B';
}

.score-roll {
  height: 100%;
  overflow: scroll auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  outline-offset: -2px;
  contain: strict;
}

.score-roll canvas {
  position: sticky;
  top: 0;
  left: 0;
  display: block;
  max-width: none;
}
