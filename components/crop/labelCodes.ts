interface LabelPayload {
  orgId: string;
  kind: 'batch' | 'location';
  id: string;
}

const PAYLOAD_PATTERN = /^org:([0-9a-f-]{36}):(batch|location):([0-9a-f-]{36})$/;

/** Returns the text of a label's QR code. */
export function formatLabelPayload({ orgId, kind, id }: LabelPayload): string {
  return `org:${orgId}:${kind}:${id}`;
}

/** Returns undefined for any other text, such as a nursery's own barcode. */
export function parseLabelPayload(text: string): LabelPayload | undefined {
  const [, orgId, kind, id] = PAYLOAD_PATTERN.exec(text.trim()) ?? [];
  return orgId && id ? { orgId, kind: kind as LabelPayload['kind'], id } : undefined;
}
