html {
  background: #39433f;
  color-scheme: light dark;
}

/* The transform keeps the app's sheets inside the phone-wide column. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

/* react-native-web draws an outdated switch in a colour of its own. This one is a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  inset-inline-start: 3px !important;
  width: 25px !important;
  height: 25px !important;
  margin: 3px 0 !important;
  background: white !important;
}

div:has(+ input[role='switch']:checked) {
  inset-inline-start: 23px !important;
}
