@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 600;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'Martian Mono';
  font-weight: 600;
  src: url('../../mobile/assets/fonts/MartianMono-SemiBold.ttf');
}
@font-face {
  font-family: 'Martian Mono';
  font-weight: 700;
  src: url('../../mobile/assets/fonts/MartianMono-Bold.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #050403;
}
body {
  height: 100%;
  margin: 0;
}
* {
  scrollbar-width: none;
}
#app {
  display: flex;
  height: 100%;
  overflow: clip;
  background: #12100d;
}

/* As on a phone, an icon does not shrink, and no Japanese line starts with a small kana. */
svg {
  flex-shrink: 0;
}
body {
  line-break: strict;
}

/* A phone draws no outline on a text field, whose own border shows the focus. */
:is(#app, [role='dialog']) :is(input, textarea) {
  outline: none;
}

/* A covered screen keeps its layout, as on a phone. At zero height a list would mount all its rows. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only stacked behind the active one, where it would still take the focus. */
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* In a wide window the body is the phone. Its transform keeps sheets, which are fixed, inside it. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    transform: translateZ(0);
    border-radius: 36px;
    box-shadow: 0 0 0 1px rgb(255 240 214 / 20%);
  }
  #app,
  [role='dialog'] {
    border-radius: 36px;
    overflow: clip;
  }
}
