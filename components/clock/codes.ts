const SITE_CODE_PATTERN = /^org:([0-9a-f-]{36}):site:([0-9a-f-]{36}):[0-9a-f]{1,64}$/;
const BADGE_CODE_PATTERN = /^org:([0-9a-f-]{36}):badge:([0-9a-f-]{36})$/;

interface ParsedCode {
  orgId: string;
  id: string;
}

function parseCode(pattern: RegExp, text: string): ParsedCode | undefined {
  const [, orgId, id] = pattern.exec(text) ?? [];
  return orgId && id ? { orgId, id } : undefined;
}

/** Only the server can verify the code's HMAC. */
export function parseSiteCode(text: string): ParsedCode | undefined {
  return parseCode(SITE_CODE_PATTERN, text);
}

export function parseBadgeCode(text: string): ParsedCode | undefined {
  return parseCode(BADGE_CODE_PATTERN, text);
}

export function formatBadgeCode(orgId: string, badgeId: string): string {
  return `org:${orgId}:badge:${badgeId}`;
}
