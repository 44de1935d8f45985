/*
 * A phone keeps the layout of a screen that another covers. The web stack uses `display: none`
 * instead, under which a list measures every row as 0 high and loads all of its pages.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input grows with its text on a phone. */
#root textarea {
  field-sizing: content;
}

/* A phone draws no ring around a text input, or around a heading that code has focused. */
#root :is(input:not([type='date'], [type='time']), textarea, [tabindex='-1']) {
  outline: none;
}

/* Paper's browser ripple ignores reduced motion, which the system applies on a phone. */
@media (prefers-reduced-motion: reduce) {
  #root * {
    transition: none !important;
  }
}
