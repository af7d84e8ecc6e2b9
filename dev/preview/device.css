html,
body,
#root {
  height: 100%;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scroll bar track, and a field shows focus with its own border. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* Yoga lets text shrink below its longest word, and does not shrink icons. */
:where([dir='auto']) {
  min-width: 0;
}

svg {
  flex-shrink: 0;
}

/* The safe-area provider measures the padding of this element. */
.phone-insets body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/*
 * On a phone, a covered screen keeps its layout and costs no drawing. With the stack's display: none, a
 * FlashList would measure every row as 0 high, render all of them and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* The same for a tab behind the focused one. Its inherited pointer-events would restyle every descendant. */
#root [style*='z-index: -1;'] > [aria-hidden='true'] {
  content-visibility: hidden;
  pointer-events: auto !important;
}

/* A phone draws a modal when it mounts. react-native-web leaves it transparent until a second render. */
body > div:not(#root) > div {
  position: fixed;
  inset: 0;
  opacity: 1 !important;
}
