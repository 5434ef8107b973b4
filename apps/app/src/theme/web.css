body {
  color-scheme: light;
  -webkit-font-smoothing: antialiased;
}

.dark body {
  color-scheme: dark;
}

/* Joined glyphs would hide from a learner which keys make >= or !=. Text's own `font` rule would undo this. */
* {
  font-variant-ligatures: no-contextual !important;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
