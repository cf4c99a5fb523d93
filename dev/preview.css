/* A phone draws no focus outline: the field's own border shows focus. */
input:focus {
  outline: none;
}

/* On a phone, text can be narrower than its longest word. */
div,
h1 {
  min-width: 0;
}
