/* A phone draws no focus outline: the field's own border shows focus. */
input:focus {
  outline: none;
}
