@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone moves a transformed view without drawing it again. A browser does so only with this hint. */
[data-testid='piano-roll'] [style*='translate'] {
  will-change: transform;
}

.system-dialog {
  color-scheme: light dark;
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  font: 14px/20px Inter-Regular;
  text-align: center;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  h2 {
    margin: 20px 16px 4px;
    font: 16px/22px Inter-SemiBold;
  }

  p {
    margin: 0 16px 20px;
  }

  button {
    width: 100%;
    min-height: 46px;
    border: 0;
    border-top: 1px solid rgb(128 128 128 / 30%);
    background: none;
    color: light-dark(#0b57d0, #a8c7fa);
    font: 16px Inter-Regular;
  }
}
