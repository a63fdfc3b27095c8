/* Draws what the operating system provides on a phone: fonts, top bar, switches and pickers. */
@font-face {
  font-family: Nunito-SemiBold;
  src: url('../../assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../../assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../../assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: antoutline;
  src: url('@ant-design/icons-react-native/fonts/antoutline.ttf');
}

/* A swipe to the right must not navigate the browser back. */
html {
  overscroll-behavior: none;
}

body {
  margin: 0;
  background: #0f0d1a;
}

.screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  user-select: none;
}
.screen[inert] {
  visibility: hidden;
}
.screen input {
  outline: none;
}

.top-bar {
  display: flex;
  flex: none;
  align-items: center;
  height: 56px;
  padding: env(safe-area-inset-top) 16px 0 calc(4px + env(safe-area-inset-left));
  background: #0f0d1a;
}
.top-bar button {
  flex: none;
  width: 48px;
  height: 48px;
  border: 0;
  background: none;
  cursor: pointer;
}
.top-bar h1 {
  margin: 0 0 0 8px;
  overflow: hidden;
  color: white;
  font: 20px Nunito-Bold;
  text-overflow: ellipsis;
  white-space: nowrap;
}

div:has(> input[role='switch']) {
  width: 52px !important;
  height: 32px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  top: 3px;
  width: 26px !important;
  height: 26px !important;
  margin-left: 3px !important;
  background: white !important;
  box-shadow: none !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

.screen select {
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-right: 12px solid transparent;
  background: transparent;
  font: 17px Nunito-Bold;
}
.screen option {
  color: #1b1730 !important;
}
