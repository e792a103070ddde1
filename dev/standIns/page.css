/* A field draws its own focus border, as it does on a phone. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}
