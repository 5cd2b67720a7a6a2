import type { Services } from '@poker-journal/mobile/services/services.ts';

/** Shows the text in an alert and offers to copy it, since a desktop browser has no share sheet. */
export function createPreviewTextSharer(
  confirmAction: Services['confirmAction'],
): Services['shareText'] {
  return async (text) => {
    const isConfirmed = await confirmAction({
      title: 'Share',
      message: text,
      confirmLabel: 'Copy',
    });
    if (isConfirmed) await navigator.clipboard.writeText(text);
  };
}
