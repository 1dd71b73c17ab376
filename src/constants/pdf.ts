/** A4 portrait: width over height. */
export const PDF_PAGE_ASPECT_RATIO = 210 / 297;
