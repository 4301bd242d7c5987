:root {
  scrollbar-color: var(--outline) transparent;
}

:root.dark {
  color-scheme: dark;
}

input {
  text-overflow: ellipsis;
}

/* Two tones, so that the ring also shows on photos and filled buttons. */
:where(:focus-visible, input:focus-within):where(
  :not([class*="outline-none"], [role="heading"])
) {
  border-radius: 12px;
  outline: 2px solid var(--ink);
  outline-offset: 2px;
  box-shadow: 0 0 0 2px var(--page);
}

/* For a photo whose frame would clip a ring around it. */
.focus-inside:focus-visible {
  outline-offset: -4px;
  box-shadow: none;
}

.focus-inside:focus-visible::after {
  content: "";
  position: absolute;
  inset: 2px;
  border: 2px solid var(--ink);
  border-radius: inherit;
  box-shadow: inset 0 0 0 2px var(--page);
}

/* A control that takes the focus scrolls clear of the floating tab bar. */
[tabindex="0"] {
  scroll-margin-block: 8px 96px;
}

/* What maxFontSizeMultiplier does for pinned text on a phone. */
.pinned.text-xs {
  font-size: min(0.75rem, 16px);
  line-height: min(1rem, 20px);
}

.pinned.text-sm {
  font-size: min(0.875rem, 18px);
  line-height: min(1.25rem, 24px);
}

.pinned.text-base {
  font-size: min(1rem, 21px);
  line-height: min(1.5rem, 26px);
}

.pinned.text-lg {
  font-size: min(1.125rem, 24px);
  line-height: min(1.5rem, 30px);
}
