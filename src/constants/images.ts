export const JPEG_QUALITY = 0.7;

/** Sharp in a tile of 120 points on a 3x screen. */
export const THUMBNAIL_EDGE_PX = 480;

/** A PNG of this size stays under the server's 5 MB logo limit even when incompressible. */
export const LOGO_EDGE_PX = 768;
