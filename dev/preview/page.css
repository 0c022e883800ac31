html {
  background: #dfe7f3;
}

/* The transform makes the column, and not the window, the frame for dialogs and sheets. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  background: #fff;
  box-shadow: 0 0 40px rgb(13 40 90 / 18%);
  transform: translateZ(0);
}

/*
 * On a phone, a screen that is out of sight keeps its size. Here the navigators would take it away,
 * and a list whose rows all measure nothing draws every one of them and forgets where it was.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
