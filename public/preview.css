html {
  height: 100%;
  font:
    14px system-ui,
    sans-serif;
}

/* The transform makes the body the containing block of the app's fixed-position modals. */
body {
  height: calc(100% - 36px);
  margin: 0;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}
#root > p {
  margin: auto;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the web stack's `display: none` its rows
 * would measure zero, and its list would mount every one of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

* {
  scrollbar-width: none;
}

/* Stands in for the system text size, which does not scale native header titles. */
[dir='auto']:not([aria-level]),
input,
textarea {
  zoom: var(--font-scale, 1);
}

body > nav {
  display: flex;
  align-items: center;
  justify-content: space-evenly;
  height: 36px;
  white-space: nowrap;
}
body > nav a {
  color: #0b6b4f;
}

html.bare body {
  height: 100%;
}
html.bare body > nav {
  display: none;
}

@media (min-width: 600px) {
  html {
    width: 390px;
    height: min(100vh - 24px, 880px);
    margin: 24px auto 0;
    background: #d9ded9;
  }
  #root {
    box-shadow: 0 8px 32px #0002;
  }
}
