* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-paper names its own font stack in inline styles. See loadFonts.ts for Segoe UI. */
[style*='font-family: Roboto']:not(svg, svg *) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif !important;
}

/* On a phone, icons and SVG text ignore the system text size. */
svg,
[style*='font-family: MaterialDesignIcons'] {
  --font-scale: 1;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
[data-insets='phone'] body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

[data-insets='phone'] body::before,
[data-insets='phone'] body::after {
  position: fixed;
  z-index: 10000;
  mix-blend-mode: difference;
  pointer-events: none;
}

/* Status bar */
[data-insets='phone'] body::before {
  content: '9:41';
  top: 0;
  left: 34px;
  color: white;
  font:
    600 15px/50px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
  --font-scale: 1;
}

/* Home indicator */
[data-insets='phone'] body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

body:has(.phone-frame) {
  display: grid;
  place-items: center;
  background: #dce1ea;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #121a2b;
  border-radius: 48px;
  box-shadow: 0 24px 64px #121a2b40;
}

@media (prefers-color-scheme: dark) {
  body:has(.phone-frame) {
    background: #39435a;
  }
}

/* A covered screen keeps its layout, as on a phone. Without one, its list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
