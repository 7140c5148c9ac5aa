:root {
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 32px);
  --phone-left: max(16px, 50vw - 400px);
  --phone-top: calc(50vh - var(--phone-height) / 2);
  --phone-radius: 48px;
}

body {
  margin: 0;
  background: #2a2c31;
}

/* React Native's Modal renders into its own child of the body, so that gets the same frame. */
#root,
body > div:has([aria-modal]) {
  position: absolute;
  top: var(--phone-top);
  left: var(--phone-left);
  display: flex;
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: clip;
  border-radius: var(--phone-radius);
  contain: paint;
}

#root {
  box-shadow: 0 0 0 6px #54575f;
}

#controls {
  position: absolute;
  top: var(--phone-top);
  left: calc(var(--phone-left) + var(--phone-width) + 24px);
  box-sizing: border-box;
  width: 380px;
  height: var(--phone-height);
  padding: 0 16px;
  overflow-y: auto;
  color: #e8e9ec;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

#controls h2 {
  margin: 18px 0 6px;
  color: #b4b7bf;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

#controls p,
#controls ol {
  margin: 6px 0;
  padding: 0;
  list-style: none;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}

#controls button,
#controls ::file-selector-button,
#controls select {
  margin: 2px 4px 2px 0;
  padding: 4px 10px;
  border: 1px solid #54575f;
  border-radius: 8px;
  background: #383b42;
  color: inherit;
  font: inherit;
}

#controls select,
#controls input[type='file'] {
  width: 200px;
  margin-right: 4px;
  font: inherit;
}

#controls img {
  width: 160px;
  border-radius: 8px;
}

/* In a phone-sized window the app fills the window, and the controls follow below it. */
@media (max-width: 600px) {
  :root {
    --phone-width: 100vw;
    --phone-height: 100vh;
    --phone-left: 0px;
    --phone-top: 0px;
    --phone-radius: 0;
    scrollbar-width: none;
  }

  #controls {
    top: 100vh;
    left: 0;
    width: 100%;
    height: auto;
  }
}
