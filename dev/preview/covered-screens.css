/*
 * On a phone, a screen under another keeps its layout. The browser's stack gives it
 * `display: none`, where FlashList measures each row as 0 high and so mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
