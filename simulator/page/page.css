@font-face {
  font-family: Montserrat;
  font-weight: 500;
  src: url("@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf");
}
@font-face {
  font-family: Montserrat;
  font-weight: 700;
  src: url("@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf");
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fff, #28293e);
  --card: light-dark(#f7f9fc, #33344e);
  --line: light-dark(#8590a8, #8587a8);
  --text: light-dark(#222b45, #fff);
  --quiet: light-dark(#58627c, #b9bbd0);
  --accent: light-dark(#087d25, #0fde41);
  --on-accent: light-dark(#fff, #08130b);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 15px/22px Montserrat,
    sans-serif;
}
main {
  display: grid;
  gap: 16px;
  max-width: 1000px;
  margin: auto;
  padding: 16px;
}
main.notice {
  min-height: 100dvh;
  place-content: center;
  font-size: 17px;
  text-align: center;
}

header,
nav,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  justify-content: space-between;
}
h1 {
  font-size: 26px;
  line-height: 44px;
}
h2 {
  color: var(--quiet);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

button {
  min-height: 44px;
  padding: 0 16px;
  border: 1.5px solid var(--line);
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  cursor: pointer;

  & small {
    font-size: 12px;
    font-weight: 500;
  }
  &:hover:enabled {
    border-color: var(--text);
  }
  &:active:enabled {
    scale: 0.96;
  }
  &:disabled {
    opacity: 0.4;
    cursor: not-allowed;
  }
  &[aria-pressed="true"] {
    border-color: var(--text);
    background: var(--text);
    color: var(--page);
  }
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.controls {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 12px;

  & section {
    display: grid;
    align-content: start;
    gap: 8px;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--card);
  }
  & section p {
    color: var(--quiet);
    font-size: 13px;
  }
  & button {
    flex: auto;
  }
  & section:first-child button:first-child {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
  }
  & label {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  & label span {
    width: 3em;
    font-weight: 700;
    text-align: end;
  }
  & input {
    flex: 1;
    min-width: 0;
    height: 44px;
    accent-color: var(--accent);
  }
}

.problem {
  position: fixed;
  inset: auto 16px 16px;
  width: fit-content;
  margin: auto;
  padding: 12px 24px;
  border-radius: 16px;
  background: var(--text);
  color: var(--page);
  pointer-events: none;

  &:empty {
    display: none;
  }
}

@media (width < 520px) {
  nav,
  nav button {
    flex: auto;
  }
  nav button {
    padding: 0 8px;
    font-size: 13px;
    line-height: 16px;
  }
  nav small {
    display: block;
  }
  .controls button {
    padding: 0 8px;
    font-size: 14px;
  }
}
