import { expect } from '@playwright/test';

import { test } from './preview';

test.describe('the activity log', () => {
  const options = { path: '/activity', before: ['set asr 15:30-16:00', 'at 2027-01-08 15:40'] };

  test('lists events by day, newest first', async ({ preview }) => {
    await preview.open(options);
    await expect(preview.getText(/^(Today|Yesterday)$|Asr/)).toHaveText([
      'Today',
      'Silenced for Asr',
      'Yesterday',
      'Sound restored after Asr',
      'Silenced for Asr',
    ]);
  });

  test('is emptied after a confirmation', async ({ preview }) => {
    await preview.open(options);
    await preview.tapButton('Clear log');
    await preview.tapDialogButton('Delete entries');
    await preview.expectText('Nothing here yet');
  });
});
