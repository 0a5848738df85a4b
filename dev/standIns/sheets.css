/*
 * On a phone, hidden overflow never scrolls. A browser scrolls it to bring a control into view, which
 * pushes the title of a rising sheet off the top for good.
 */
[role="dialog"] [style*="overflow: hidden"] {
  overflow: clip !important;
}
