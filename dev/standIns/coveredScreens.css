/*
 * On a phone a covered screen or tab keeps its layout. In a browser the router takes that away, and a
 * FlashList then measures every row as nothing and forgets how far it was scrolled.
 */
[aria-hidden="true"][style*="display: none"],
[style*="z-index: -1"][style*="display: none"] {
  content-visibility: hidden;
  display: flex !important;
  visibility: hidden;
}
