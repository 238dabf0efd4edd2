// Folders of assets/glyphs. A space in a name would need escaping in a file address.
export const LABEL_FONT = 'NotoSans';

/** Has only the first 256 code points, so the yen sign must be U+00A5. */
export const PRICE_FONT = 'NotoSansHeavy';
