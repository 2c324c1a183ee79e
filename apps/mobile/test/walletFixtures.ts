/** The BIP-39 test phrase, and the published keys that derive from it. */
export const TEST_PHRASE = `${'abandon '.repeat(11)}about`;
export const TEST_ADDRESS = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
export const TEST_RECEIVING_KEY =
  'xpub6DCoCpSuQZB2k9PnGSMK9tinTK8kx3hcv7F4BWwhs5N2wnwGiLg17r9J7j2JcYP9gkip3sC87J1F99YxeBHGuFMg6ejA8qQEKSuzzaKvqBR';
export const FIRST_INVOICE_ADDRESS = '0x78839F6054d7ed13918bAe0473BA31b1Ca9D7265';

export const RECIPIENT_ADDRESS = '0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed';
