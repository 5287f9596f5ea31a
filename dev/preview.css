@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../src/assets/fonts/IBMPlexSans-Regular.ttf');
}

@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('../src/assets/fonts/IBMPlexSans-Medium.ttf');
}

@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}

@font-face {
  font-family: IBMPlexSans-Bold;
  src: url('../src/assets/fonts/IBMPlexSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #d9d5cc;
}

#root {
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

/* A desktop window shows a phone-sized frame. */
@media (pointer: fine) and (min-width: 500px),
  (pointer: none) and (min-width: 500px) {
  #root {
    width: 390px;
    height: min(844px, 100dvh - 24px);
    border-radius: 24px;
    box-shadow: 0 8px 40px rgb(0 0 0 / 25%);
  }
}

/* Without this, the browser takes a touch on a drag handle for a scroll. */
[data-testid='drag-handle'] {
  touch-action: none;
}
