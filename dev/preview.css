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
