@tailwind base;
@tailwind components;
@tailwind utilities;

/* Browsers only: phones take nothing but classes from this file. */
body {
  word-break: keep-all;
}

/* As on a phone, a word that is wider than its box breaks instead of running out of it. */
:where(.flex-1, .shrink) {
  min-width: 0;
}

:where(.text-center) {
  max-width: 100%;
}

/* Tailwind's reset makes images blocks, which pushes text down in a captured picture. */
img {
  display: inline-block;
}

body :focus-visible {
  outline: 2px solid rgb(var(--text));
  outline-offset: 1px;
}

/* A covered screen keeps its size. FlashList would measure its rows as 0 high, and draw them all. */
body [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
