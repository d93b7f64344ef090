import { formatBadgeCode } from '@/components/clock';
import { colors } from '@/components/common';
import { t } from '@/i18n';
import type { Organization } from '@/services/api';
import { html, renderDocument, renderQrCode, type Html } from '@/utils/html';

// The size is that of a bank card, so that a badge fits a standard holder.
const STYLES = `
  body { font-size: 0; }
  .badge { display: inline-flex; align-items: center; gap: 1mm; width: 85.6mm; height: 54mm; margin: 0 4mm 4mm 0; padding: 2mm 2mm 2mm 5mm;
    border: 0.2mm dashed ${colors.muted}; border-radius: 3mm; overflow: hidden; vertical-align: top; break-inside: avoid; }
  .text { flex: 1; min-width: 0; overflow-wrap: anywhere; }
  .name { font-size: 14pt; font-weight: 700; line-height: 1.2; }
  .organization { margin-top: 2mm; color: ${colors['primary-dark']}; font-size: 9pt; }
  .code { width: 42mm; }`;

export function renderBadges(badges: { id: string; displayName: string }[], organization: Organization): Html {
  const cards = badges.map(
    ({ id, displayName }) =>
      html`<div class="badge">
        <div class="text">
          <div class="name">${displayName}</div>
          <div class="organization">${organization.name}</div>
        </div>
        <div class="code">${renderQrCode(formatBadgeCode(organization.id, id))}</div>
      </div>`,
  );
  return renderDocument(t('crew.badges.title'), html`${cards}`, STYLES);
}
