import { colors } from '@/components/common';
import { languages, t } from '@/i18n';
import type { Organization, SitePoster } from '@/services/api';
import { html, renderDocument, renderQrCode, type Html } from '@/utils/html';

const STYLES = `
  body { text-align: center; }
  header { padding: 9mm; border: 1.5mm solid ${colors.primary}; border-radius: 8mm; }
  h1 { font-size: 40pt; line-height: 1.1; overflow-wrap: anywhere; }
  header p { margin: 0; font-size: 16pt; }
  .code { width: 130mm; margin: 4mm auto; }
  .instruction { margin: 1.5mm 0; font-size: 13pt; }
  .instruction:first-of-type { margin-bottom: 4mm; color: ${colors['primary-dark']}; font-size: 22pt; font-weight: 700; }`;

/** The instruction is printed in every language, the organization's first. */
export function renderPoster({ site, code }: SitePoster, { name, defaultLanguage }: Organization): Html {
  const instructions = [...new Set([defaultLanguage, ...languages])].map(
    (lng) => html`<p class="instruction" lang="${lng}">${t('clock.sites.posterInstruction', { lng })}</p>`,
  );
  const body = html`<header>
      <h1>${site.name}</h1>
      <p class="muted">${name}</p>
    </header>
    <div class="code">${renderQrCode(code)}</div>
    ${instructions}`;
  return renderDocument(site.name, body, STYLES);
}
