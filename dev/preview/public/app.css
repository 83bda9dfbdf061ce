@font-face {
  font-family: Feather;
  src: url('/fonts/Feather.ttf');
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
  flex-direction: column;
}

/* A phone has no scrollbar gutter, and no focus ring or intrinsic width on a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* react-native-web ignores a Switch's thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

.device-view {
  flex: 1;
  width: 100%;
  height: 100%;
  min-height: 0;
  border: 0;
}

.device-signature-pad {
  touch-action: none;
  cursor: crosshair;
}

.device-scanner {
  display: grid;
  place-items: center;
  padding: 24px;
  background: #101828;
  color: #d0d5dd;
  font-size: 13px;
  text-align: center;
}

.device-picker-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(16 24 40 / 40%);
}

.device-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  width: 280px;
  padding: 16px;
  border-radius: 12px;
  background: white;

  h2,
  input {
    grid-column: span 2;
  }

  h2 {
    margin: 0;
    font-size: 17px;
    font-weight: 600;
  }

  input,
  button {
    height: 44px;
    padding: 0 12px;
    border: 1px solid #d0d5dd;
    border-radius: 8px;
  }

  button[type='submit'] {
    border: 0;
    background: #4f46e5;
    color: white;
  }
}
