/* A phone draws no outline around an input, and InputFrame draws the focus ring. */
input,
textarea {
  outline: none;
}
