import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openAdminRow(page: Page, name: 'Import' | 'Export'): Promise<void> {
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, name);
}

export async function pickFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose (a|another) file/),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export function pickCsv(page: Page, name: string, lines: string[], encoding: BufferEncoding = 'utf8'): Promise<void> {
  return pickFile(page, name, Buffer.from(lines.join('\r\n'), encoding));
}
