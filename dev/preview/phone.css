@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../../packages/mobile/src/assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Medium;
  src: url('../../packages/mobile/src/assets/fonts/AtkinsonHyperlegibleNext-Medium.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../../packages/mobile/src/assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}
@font-face {
  font-family: AtkinsonHyperlegibleNext-ExtraBold;
  src: url('../../packages/mobile/src/assets/fonts/AtkinsonHyperlegibleNext-ExtraBold.ttf');
}

body {
  --phone-margin: 0px;
  margin: 0;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding that they would give. */
[style*='safe-area-inset'] {
  padding-block: calc(var(--phone-margin) + 47px)
    calc(var(--phone-margin) + 30px) !important;
}

.phone {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  background: black;
  color: white;
  font: 20px AtkinsonHyperlegibleNext-Bold;
}

@media (min-width: 760px) {
  body {
    --phone-margin: max(20px, (100vh - 844px) / 2);
  }

  /* react-native-web renders each modal in a div of its own under body. */
  .phone,
  #root ~ div:has([aria-modal]) {
    position: fixed;
    inset: var(--phone-margin) auto var(--phone-margin) 32px;
    width: 390px;
    border-radius: 44px;
    contain: paint;
  }

  .phone {
    box-shadow:
      0 0 0 8px #05070d,
      0 0 0 10px #737f96;
  }
}

/* A phone detaches an inactive tab. The web navigator only moves it behind the active one. */
[style*='z-index: -1'] * {
  pointer-events: none !important;
}
