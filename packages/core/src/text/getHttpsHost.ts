// Credentials, backslashes and non-ASCII hosts are excluded, because each can disguise the host.
const HTTPS_LINK_PATTERN = /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)+)(?::\d{1,5})?(?:[/?#]\S*)?$/i;

/** Returns the host of a plain https link, and null for any other text. */
export function getHttpsHost(link: string): string | null {
  return HTTPS_LINK_PATTERN.exec(link)?.[1]?.toLowerCase() ?? null;
}
