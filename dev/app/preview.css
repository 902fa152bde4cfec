@font-face {
  font-family: Commissioner-Regular;
  src: url('../../KnotyardApp/assets/fonts/Commissioner-Regular.ttf');
}

@font-face {
  font-family: Commissioner-Medium;
  src: url('../../KnotyardApp/assets/fonts/Commissioner-Medium.ttf');
}

@font-face {
  font-family: Commissioner-SemiBold;
  src: url('../../KnotyardApp/assets/fonts/Commissioner-SemiBold.ttf');
}

@font-face {
  font-family: Commissioner-Bold;
  src: url('../../KnotyardApp/assets/fonts/Commissioner-Bold.ttf');
}

@font-face {
  font-family: FontAwesome7Free-Solid;
  src: url('@react-native-vector-icons/fontawesome-free-solid/fonts/fa-solid-900.ttf');
}

html {
  display: flex;
  height: 100%;
  color-scheme: light dark;
  background: color-mix(in srgb, Canvas, CanvasText 9%);
}

/* The transform keeps sheets, which are fixed, inside the frame. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: hidden;
  transform: translateZ(0);
}

#phone {
  display: flex;
  height: 100%;
}

input[type='date'] {
  padding: 14px;
  border: 1px solid GrayText;
  border-radius: 8px;
  background: none;
  font: 16px Commissioner-Regular;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen has no size on the web, so its list would mount every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 600px) {
  html {
    overflow: hidden;
  }

  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 36px;
    box-shadow: 0 8px 40px rgb(0 0 0 / 25%);
  }

  * {
    scrollbar-width: none;
  }
}
