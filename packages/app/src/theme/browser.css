:root {
  scrollbar-color: var(--outline) transparent;
}

:root.dark {
  color-scheme: dark;
}

/* Two tones, so that the ring also shows on photos and filled buttons. */
:where(:focus-visible:not([class*="outline-none"], [role="heading"])) {
  border-radius: 12px;
  outline: 2px solid var(--ink);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px var(--page);
}

/* A control that takes the focus scrolls clear of the floating tab bar. */
[tabindex="0"] {
  scroll-margin-block: 8px 96px;
}
