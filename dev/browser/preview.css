/* A phone draws no outline around an input, and InputFrame draws the focus ring. */
input,
textarea {
  outline: none;
}

/* A phone keeps the layout of a covered screen. React Navigation's web stack sets its size to 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
